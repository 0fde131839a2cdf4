import { useLayoutState } from '@shopify/flash-list';
import type { Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { GoalHeading } from './GoalHeading';
import { spacing } from '../../theme';
import { ReminderOfferCard } from '../reminders/ReminderOfferCard';

export interface CheckpointListHeaderProps {
  goal: Goal;
}

export function CheckpointListHeader({ goal }: CheckpointListHeaderProps) {
  // FlashList does not observe its header. Setting layout state makes it measure the rows' offsets
  // again, which keeps the markers beside their rows when the card changes height.
  const [, setHeight] = useLayoutState(0);

  return (
    <View
      style={styles.header}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <GoalHeading goal={goal} />
      <ReminderOfferCard goal={goal} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
