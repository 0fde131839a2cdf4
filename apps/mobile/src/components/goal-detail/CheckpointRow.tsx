import { getCheckpointState, toLocalDate, type Checkpoint, type GoalColor } from '@starwend/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../lib/formatters';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors, goalColors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

export interface CheckpointRowProps {
  checkpoint: Checkpoint;
  color: GoalColor;
  /** True for the first pending checkpoint. */
  isNext: boolean;
  entryCount: number;
  laneWidth: number;
  onPress: (checkpointId: string) => void;
}

const MIN_ROW_HEIGHT = 72;

function useRowText({ checkpoint, color, isNext }: CheckpointRowProps) {
  const { today, timeZone, formatters } = useDeviceCalendar();
  const { dueDate, completedAt } = checkpoint;
  const labelPrefix = `${checkpoint.title}, due ${formatters.formatLongDate(dueDate)}`;
  const shortDate = formatters.formatShortDate(dueDate);
  const relativeDate = `${shortDate} · ${formatters.formatRelativeDate(dueDate)}`;

  if (completedAt !== null) {
    const date = formatters.formatShortDate(toLocalDate(completedAt, timeZone));
    return {
      label: `${labelPrefix}, lit ${date}`,
      caption: `Lit ${date}`,
      captionColor: goalColors[color],
    };
  }
  if (getCheckpointState(checkpoint, today) === 'overdue') {
    return {
      label: `${labelPrefix}, overdue`,
      caption: relativeDate,
      captionColor: colors.overdue,
    };
  }
  return {
    label: `${labelPrefix}, not lit`,
    caption: isNext || dueDate === today ? relativeDate : shortDate,
    captionColor: isNext ? colors.text : colors.textMuted,
  };
}

/** One button that covers a checkpoint's text and its marker on the canvas behind it. */
export const CheckpointRow = memo(function CheckpointRow(props: CheckpointRowProps) {
  const { checkpoint, isNext, entryCount, laneWidth, onPress } = props;
  const { label, caption, captionColor } = useRowText(props);

  return (
    <PressableScale
      label={entryCount > 0 ? `${label}, ${formatCount(entryCount, 'entry', 'entries')}` : label}
      onPress={() => onPress(checkpoint.id)}
      style={[styles.row, { paddingLeft: laneWidth }]}
    >
      <AppText variant="heading">{checkpoint.title}</AppText>
      <View style={styles.captionRow}>
        <View style={styles.iconLabel}>
          <AppText variant="small" color={captionColor} style={styles.caption}>
            {caption}
          </AppText>
          {isNext && <Icon name="chevron-right" size={sizes.iconSmall} color={captionColor} />}
        </View>
        {entryCount > 0 && (
          <View style={styles.iconLabel}>
            <Icon name="notebook-pen" size={sizes.iconSmall} color={colors.textMuted} />
            <AppText variant="small" color={colors.textMuted}>
              {formatNumber(entryCount)}
            </AppText>
          </View>
        )}
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: MIN_ROW_HEIGHT,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.md,
  },
  captionRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  caption: { flexShrink: 1 },
  iconLabel: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
