import {
  getRescheduleError,
  RESCHEDULE_STRATEGIES,
  rescheduleGoal,
  type Goal,
  type RescheduleStrategy,
} from '@starwend/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReschedulePreview } from './ReschedulePreview';
import { StrategyOption } from './StrategyOption';
import { useReschedule } from '../../hooks/useReschedule';
import { navigateToGoalDuplicate } from '../../lib/navigation';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';

export interface RescheduleSheetProps {
  goal: Goal;
  onClose: () => void;
}

const SHEET_TITLE = 'Pick up from today';

const strategyTitles: Record<RescheduleStrategy, string> = {
  shift: 'Keep my pace',
  compress: 'Keep my target date',
};

export function RescheduleSheet({ goal, onClose }: RescheduleSheetProps) {
  const { today, formatters } = useDeviceCalendar();
  const { applyStrategy, isSaving } = useReschedule(goal, onClose);
  const [selectedStrategy, setSelectedStrategy] = useState(() =>
    RESCHEDULE_STRATEGIES.find((strategy) => !getRescheduleError(goal, strategy, today)),
  );
  // Midnight can make the selected strategy unavailable while the sheet is open.
  const activeStrategy =
    selectedStrategy && !getRescheduleError(goal, selectedStrategy, today)
      ? selectedStrategy
      : undefined;

  function describeOutcome(strategy: RescheduleStrategy): string {
    const targetDate = formatters.formatShortDate(goal.targetDate);
    if (strategy === 'compress') return `Fit the rest in by ${targetDate}`;

    const nextTargetDate = rescheduleGoal(goal, strategy, today).targetDate;
    return nextTargetDate === goal.targetDate
      ? `Still finish on ${targetDate}`
      : `Finish on ${formatters.formatShortDate(nextTargetDate)} instead of ${targetDate}`;
  }

  function duplicateGoal() {
    onClose();
    navigateToGoalDuplicate(goal.id);
  }

  const subtitle = goal.checkpoints.some(({ status }) => status === 'done')
    ? 'Your lit stars stay where they are.'
    : 'Plans change. Choose what suits you.';
  const footer = activeStrategy ? (
    <Button label="Update plan" isBusy={isSaving} onPress={() => applyStrategy(activeStrategy)} />
  ) : (
    <Button label="Start a fresh copy" onPress={duplicateGoal} />
  );

  return (
    <Sheet label={SHEET_TITLE} footer={footer} onClose={onClose}>
      <SheetHeader title={SHEET_TITLE} subtitle={subtitle} />
      <View role="radiogroup" aria-label="How to move the dates" style={styles.options}>
        {RESCHEDULE_STRATEGIES.map((strategy) => {
          const error = getRescheduleError(goal, strategy, today);
          return (
            <StrategyOption
              key={strategy}
              title={strategyTitles[strategy]}
              description={error ?? describeOutcome(strategy)}
              isSelected={strategy === activeStrategy}
              isAvailable={error === undefined}
              onSelect={() => setSelectedStrategy(strategy)}
            />
          );
        })}
      </View>
      {activeStrategy && (
        <ReschedulePreview goal={goal} nextGoal={rescheduleGoal(goal, activeStrategy, today)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
