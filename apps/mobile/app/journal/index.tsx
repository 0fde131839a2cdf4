import { useDeferredValue, useState } from 'react';

import { JournalResults } from '../../src/components/journal/list/JournalResults';
import { SearchField } from '../../src/components/journal/list/SearchField';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useJournalPages } from '../../src/hooks/useJournal';

export default function JournalScreen() {
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDeferredValue(searchText.trim());
  const isJournalEmpty = useJournalPages('').data?.length === 0;

  return (
    <Screen>
      <ScreenHeader title="Journal" />
      {(!isJournalEmpty || searchText !== '') && (
        <SearchField value={searchText} onChange={setSearchText} />
      )}
      <JournalResults searchQuery={searchQuery} />
    </Screen>
  );
}
