import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { groupEntriesByMonth, type EntryWithGoal, type JournalRow } from '@starwend/core';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JournalEntryCard } from './JournalEntryCard';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useDeviceCalendar } from '../../../providers/CalendarProvider';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { DraftCards } from '../DraftCards';
import { EntryMenu } from '../EntryMenu';

export interface JournalListProps {
  entries: EntryWithGoal[];
  searchQuery: string;
  footer: ReactNode;
  onEndReached: () => void;
}

export function JournalList({ entries, searchQuery, footer, onEndReached }: JournalListProps) {
  const { formatters, timeZone } = useDeviceCalendar();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<JournalRow>>(null);
  const [menuEntry, setMenuEntry] = useState<EntryWithGoal | null>(null);
  const rows = useMemo(() => groupEntriesByMonth(entries, timeZone), [entries, timeZone]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchQuery]);

  return (
    <>
      <FlashList
        ref={listRef}
        role="list"
        aria-label="Journal entries"
        data={rows}
        keyExtractor={(row) => (row.type === 'month' ? row.firstDay : row.entry.id)}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'month' ? (
            <AppText role="heading" variant="title" style={styles.month}>
              {formatters.formatMonthYear(row.firstDay)}
            </AppText>
          ) : (
            <JournalEntryCard
              entry={row.entry}
              searchQuery={searchQuery}
              onOpenMenu={setMenuEntry}
            />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>{searchQuery === '' && <DraftCards />}</View>
        }
        ListFooterComponent={
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
        }
        // New search results start at the top instead of following the row that was in view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
      />
      <EntryMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  month: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.gutter },
});
