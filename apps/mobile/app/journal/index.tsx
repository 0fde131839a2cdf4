import { useDeferredValue, useState } from 'react';

import { JournalResults } from '../../src/components/journal/list/JournalResults';
import { SearchField } from '../../src/components/journal/list/SearchField';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';

export default function JournalScreen() {
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDeferredValue(searchText.trim());

  return (
    <Screen>
      <ScreenHeader title="Journal" />
      <SearchField value={searchText} onChange={setSearchText} />
      <JournalResults searchQuery={searchQuery} />
    </Screen>
  );
}
