import type { EntryWithPhotos } from '@starwend/core';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useToggleEntryCollapsed } from '../../../hooks/useJournal';
import { useDateFormatters } from '../../../providers/CalendarProvider';
import { colors, motion, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { summarizeEntry } from '../entry-summary';
import { EntryMenuButton } from '../EntryMenuButton';
import { PhotoThumbnails } from '../photos/PhotoThumbnails';

export interface CollapsibleEntryCardProps {
  entry: EntryWithPhotos;
  /** Omitted for a read-only entry. */
  onOpenMenu?: (entry: EntryWithPhotos) => void;
}

/** A layout transition runs on the UI thread. An animated height would re-measure the list. */
export const collapseTransition = LinearTransition.duration(motion.normalMs);

const SUMMARY_LENGTH = 80;

export function CollapsibleEntryCard({ entry, onOpenMenu }: CollapsibleEntryCardProps) {
  const toggle = useToggleEntryCollapsed();
  const timestamp = useDateFormatters().formatTimestamp(entry.createdAt);
  const summary = entry.collapsed ? summarizeEntry(entry, SUMMARY_LENGTH) : undefined;
  const chevron = entry.collapsed ? 'chevron-down' : 'chevron-up';

  return (
    <Animated.View layout={collapseTransition} style={useCardStyle()}>
      <View>
        <PressableScale
          label={summary ? `Entry of ${timestamp}, ${summary}` : `Entry of ${timestamp}`}
          aria-expanded={!entry.collapsed}
          onPress={() => toggle.mutate(entry)}
          style={styles.header}
        >
          <View style={[styles.headerText, !entry.collapsed && styles.besideMenuButton]}>
            <AppText variant="small" color={colors.textMuted}>
              {timestamp}
            </AppText>
            {summary !== undefined && <AppText numberOfLines={1}>{summary}</AppText>}
          </View>
          <Icon name={chevron} size={sizes.icon} color={colors.textMuted} />
        </PressableScale>
        {!entry.collapsed && onOpenMenu && (
          <EntryMenuButton
            timestamp={timestamp}
            onPress={() => onOpenMenu(entry)}
            style={styles.menuButton}
          />
        )}
      </View>
      {!entry.collapsed && (
        <View style={styles.body}>
          {entry.text !== '' && <AppText>{entry.text}</AppText>}
          <PhotoThumbnails paths={entry.photoPaths} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  headerText: { flex: 1 },
  besideMenuButton: { paddingRight: sizes.touchTarget },
  menuButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: sizes.touchTarget,
    justifyContent: 'center',
  },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
