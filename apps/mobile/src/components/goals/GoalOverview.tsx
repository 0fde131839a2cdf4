import { GOAL_STATUSES, groupGoalsByStatus, type Goal, type GoalStatus } from '@starwend/core';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveGoalList } from './ActiveGoalList';
import { ArchivedGoalList } from './ArchivedGoalList';
import { CompletedGoalGallery } from './CompletedGoalGallery';
import { NewGoalButton } from './NewGoalButton';
import { NewGoalPrompt } from './NewGoalPrompt';
import { useBottomInset } from '../../hooks/useBottomInset';
import { applyOpacity, colors, spacing } from '../../theme';
import { Timeline, type TimelineProps } from '../timeline/Timeline';
import { SegmentedControl } from '../ui/SegmentedControl';

export interface GoalOverviewProps extends Pick<TimelineProps, 'scrollX'> {
  /** Goals of every status, in order. */
  goals: Goal[];
}

const segments = {
  active: { name: 'Active', List: ActiveGoalList },
  completed: { name: 'Completed', List: CompletedGoalGallery },
  archived: { name: 'Archived', List: ArchivedGoalList },
};

const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

/** The timeline of the active goals, above a list for each status. */
export const GoalOverview = memo(function GoalOverview({ goals, scrollX }: GoalOverviewProps) {
  const [status, setStatus] = useState<GoalStatus>('active');
  const groups = useMemo(() => groupGoalsByStatus(goals), [goals]);
  const fadeHeight = useBottomInset() + spacing.xl;
  const { List } = segments[status];
  const options = GOAL_STATUSES.map((value) => {
    const { name } = segments[value];
    const count = groups[value].length;
    return { value, label: count > 0 ? `${name} ${count}` : name };
  });

  return (
    <>
      {groups.active.length > 0 && <Timeline goals={groups.active} scrollX={scrollX} />}
      <View style={styles.segments}>
        <SegmentedControl
          label="Goals"
          optionRole="tab"
          options={options}
          value={status}
          onChange={setStatus}
        />
      </View>
      {status === 'active' && groups.active.length === 0 ? (
        <NewGoalPrompt variant={groups.completed.length > 0 ? 'allCompleted' : 'allArchived'} />
      ) : (
        <View style={styles.list}>
          <List goals={groups[status]} />
          <LinearGradient colors={FADE_COLORS} style={[styles.fade, { height: fadeHeight }]} />
          <NewGoalButton />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  list: { flex: 1 },
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
