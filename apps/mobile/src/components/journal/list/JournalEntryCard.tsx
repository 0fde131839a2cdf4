import type { EntryWithGoal } from '@starwend/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteExcerpt } from './NoteExcerpt';
import { navigateToGoal } from '../../../lib/navigation';
import { useDateFormatters } from '../../../providers/CalendarProvider';
import { colors, goalColors, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { PressableScale } from '../../ui/PressableScale';
import { summarizeEntry } from '../entry-summary';
import { EntryMenuButton } from '../EntryMenuButton';
import { PhotoThumbnails } from '../photos/PhotoThumbnails';

export interface JournalEntryCardProps {
  entry: EntryWithGoal;
  searchQuery: string;
  onOpenMenu: (entry: EntryWithGoal) => void;
}

const LABEL_SUMMARY_LENGTH = 200;

// Memoized, so that a page that loads during a scroll renders no card again.
export const JournalEntryCard = memo(function JournalEntryCard({
  entry,
  searchQuery,
  onOpenMenu,
}: JournalEntryCardProps) {
  const { checkpointTitle, goalTitle } = entry;
  const timestamp = useDateFormatters().formatTimestamp(entry.createdAt);
  const isReadOnly = entry.goalStatus === 'archived';
  const caption = isReadOnly ? `${timestamp} · Archived` : timestamp;
  const summary = summarizeEntry(entry, LABEL_SUMMARY_LENGTH);

  return (
    <Card style={styles.card}>
      <PressableScale
        label={`${checkpointTitle}, ${goalTitle}, ${caption}, ${summary}`}
        accessibilityHint="Opens the checkpoint"
        onPress={() => navigateToGoal(entry.goalId, entry.checkpointId)}
        style={styles.text}
      >
        <View style={styles.heading}>
          <AppText variant="overline" color={goalColors[entry.goalColor]} numberOfLines={1}>
            {goalTitle}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {checkpointTitle}
          </AppText>
          <AppText variant="small" color={colors.textMuted}>
            {caption}
          </AppText>
        </View>
        {entry.text !== '' && <NoteExcerpt text={entry.text} searchQuery={searchQuery} />}
      </PressableScale>
      <PhotoThumbnails paths={entry.photoPaths} />
      {!isReadOnly && (
        <EntryMenuButton
          timestamp={timestamp}
          onPress={() => onOpenMenu(entry)}
          style={styles.menuButton}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm },
  heading: { gap: spacing.xxs, paddingRight: spacing.xxl },
  menuButton: { position: 'absolute', top: spacing.xxs, right: spacing.xs },
});
