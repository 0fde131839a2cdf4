import { FlashList } from '@shopify/flash-list';
import { getGoalProgress, type Goal } from '@starwend/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { CheckpointListHeader } from './CheckpointListHeader';
import { CheckpointRow } from './CheckpointRow';
import { buildListItems, type ListItem } from './list-items';
import { PathCanvas } from './PathCanvas';
import { StartRow } from './StartRow';
import { TodayDivider } from './TodayDivider';
import { useListLayout } from './useListLayout';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ActiveCompletion } from '../../hooks/useCheckpointCompletion';
import { useEntryCounts } from '../../hooks/useJournal';
import { useToday } from '../../providers/CalendarProvider';
import { useIsMotionReduced } from '../../providers/MotionProvider';
import { useCanvasScrollProps } from '../checkpoint-path/useCanvasScrollProps';

export interface CheckpointListProps {
  goal: Goal;
  completion: ActiveCompletion | null;
  scrollY: SharedValue<number>;
  onSelect: (checkpointId: string) => void;
}

const AnimatedList = Animated.createAnimatedComponent(FlashList<ListItem>);

const LANE_WIDTH_FRACTION = 0.37;
/** Lets the last row scroll clear of the floating button and the toast. */
const BOTTOM_CLEARANCE = 120;

export function CheckpointList({ goal, completion, scrollY, onSelect }: CheckpointListProps) {
  const today = useToday();
  const bottomInset = useBottomInset();
  const isMotionReduced = useIsMotionReduced();
  const entryCounts = useEntryCounts(goal.id).data;
  const { width, fontScale } = useWindowDimensions();
  // Large text takes some of the path's room.
  const laneWidth = Math.round((width * LANE_WIDTH_FRACTION) / Math.sqrt(Math.max(1, fontScale)));

  const items = useMemo(() => buildListItems(goal, today), [goal, today]);
  const { nextCheckpoint } = getGoalProgress(goal, today);
  const { listRef, markerYs, updateMarkerYs, scrollIntoView } = useListLayout(items);
  const scrollProps = useCanvasScrollProps(scrollY);

  const completedId = completion?.checkpoint.id;
  const handleCompletionStart = useEffectEvent((checkpointId: string) =>
    scrollIntoView(checkpointId, { animated: !isMotionReduced }),
  );
  useEffect(() => {
    if (completedId) handleCompletionStart(completedId);
  }, [completedId]);

  function scrollToNextCheckpoint() {
    if (nextCheckpoint) scrollIntoView(nextCheckpoint.id, { animated: false });
  }

  function renderItem({ item }: { item: ListItem }) {
    switch (item.kind) {
      case 'start':
        return <StartRow startDate={goal.startDate} laneWidth={laneWidth} />;
      case 'today':
        return <TodayDivider />;
      case 'spacer':
        return <View style={{ height: bottomInset + BOTTOM_CLEARANCE }} />;
      case 'checkpoint':
        return (
          <CheckpointRow
            checkpoint={item.checkpoint}
            color={goal.color}
            isNext={goal.status === 'active' && item.checkpoint === nextCheckpoint}
            entryCount={entryCounts?.byCheckpointId[item.checkpoint.id]?.entryCount ?? 0}
            laneWidth={laneWidth}
            onPress={onSelect}
          />
        );
    }
  }

  return (
    <View style={styles.container}>
      <PathCanvas
        goal={completion?.previousGoal ?? goal}
        markerYs={markerYs}
        laneWidth={laneWidth}
        scrollY={scrollY}
        animatedCheckpointId={completion?.phase === 'saving' ? undefined : completedId}
      />
      <AnimatedList
        ref={listRef}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={<CheckpointListHeader goal={goal} />}
        onCommitLayoutEffect={updateMarkerYs}
        onLoad={scrollToNextCheckpoint}
        {...scrollProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
