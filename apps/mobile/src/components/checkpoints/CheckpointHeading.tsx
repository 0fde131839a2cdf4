import { getCheckpointState, toLocalDate, type Checkpoint, type Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors, goalColors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { SheetHeader } from '../ui/SheetHeader';

export interface CheckpointHeadingProps {
  goal: Goal;
  checkpoint: Checkpoint;
  /** Without it, the heading has no edit button. */
  onEdit: (() => void) | undefined;
}

export function CheckpointHeading({ goal, checkpoint, onEdit }: CheckpointHeadingProps) {
  const { today, timeZone, formatters } = useDeviceCalendar();
  const { dueDate, completedAt } = checkpoint;
  const position = goal.checkpoints.indexOf(checkpoint) + 1;
  const longDate = formatters.formatLongDate(dueDate);
  const subtitle =
    completedAt === null
      ? `${longDate} · ${formatters.formatRelativeDate(dueDate)}`
      : `Due ${longDate}`;

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <View style={styles.statusRow}>
            <AppText variant="overline" color={colors.textMuted}>
              {`Checkpoint ${position} of ${goal.checkpoints.length}`}
            </AppText>
            {completedAt !== null && (
              <Pill
                label={`Lit ${formatters.formatShortDate(toLocalDate(completedAt, timeZone))}`}
                color={goalColors[goal.color]}
              />
            )}
            {getCheckpointState(checkpoint, today) === 'overdue' && (
              <Pill label="Overdue" color={colors.overdue} />
            )}
          </View>
          <SheetHeader title={checkpoint.title} />
        </View>
        {onEdit && <IconButton label="Edit checkpoint" icon="pencil" onPress={onEdit} />}
      </View>
      <AppText color={colors.textMuted}>{subtitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
