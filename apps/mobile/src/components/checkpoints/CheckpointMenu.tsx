import {
  setCheckpointCompletionDate,
  setCheckpointDueDate,
  toLocalDate,
  type CalendarDate,
  type Checkpoint,
  type Goal,
} from '@starwend/core';
import { router } from 'expo-router';

import { useGoalMutation } from '../../hooks/useGoals';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors } from '../../theme';
import { DatePickerSheet } from '../ui/date-picker/DatePickerSheet';
import { MenuSheet } from '../ui/MenuSheet';

export type CheckpointMenuStep = 'closed' | 'menu' | 'datePicker';

export interface CheckpointMenuProps {
  goal: Goal;
  checkpoint: Checkpoint;
  step: CheckpointMenuStep;
  onStepChange: (step: CheckpointMenuStep) => void;
}

/** A pending checkpoint's due date can change, and a done checkpoint's completion date. */
function useEditableDate(goal: Goal, { id, goalId, dueDate, completedAt }: Checkpoint) {
  const { today, timeZone } = useDeviceCalendar();
  const dueDateMutation = useGoalMutation(setCheckpointDueDate);
  const completionDateMutation = useGoalMutation(setCheckpointCompletionDate);

  if (completedAt === null) {
    return {
      title: 'Change due date',
      value: dueDate,
      minDate: goal.startDate,
      maxDate: goal.targetDate,
      onSelect: (date: CalendarDate) => dueDateMutation.mutate({ id, goalId, dueDate: date }),
    };
  }
  return {
    title: 'Change the day you did it',
    value: toLocalDate(completedAt, timeZone),
    maxDate: today,
    onSelect: (date: CalendarDate) =>
      completionDateMutation.mutate({ id, goalId, completionDate: date }),
  };
}

export function CheckpointMenu({ goal, checkpoint, step, onStepChange }: CheckpointMenuProps) {
  const { formatters } = useDeviceCalendar();
  const editableDate = useEditableDate(goal, checkpoint);
  const closeMenu = () => onStepChange('closed');

  function openRenameScreen() {
    router.navigate({
      pathname: '/checkpoints/[checkpointId]/rename',
      params: { checkpointId: checkpoint.id },
    });
  }

  if (step === 'closed') return null;
  if (step === 'datePicker') return <DatePickerSheet {...editableDate} onClose={closeMenu} />;

  return (
    <MenuSheet
      title="Edit checkpoint"
      items={[
        { title: 'Rename', subtitle: checkpoint.title, icon: 'pencil', onPress: openRenameScreen },
        {
          title: editableDate.title,
          subtitle: formatters.formatLongDate(editableDate.value),
          icon: 'calendar',
          iconColor: colors.info,
          onPress: () => onStepChange('datePicker'),
        },
      ]}
      onClose={closeMenu}
    />
  );
}
