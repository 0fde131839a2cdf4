import { FlashList } from '@shopify/flash-list';
import type { Goal } from '@starwend/core';

import { EmptyListMessage } from './EmptyListMessage';
import { GoalCard } from './GoalCard';
import { useListPadding } from './useListPadding';
import { colors } from '../../theme';

export interface ArchivedGoalListProps {
  goals: Goal[];
}

export function ArchivedGoalList({ goals }: ArchivedGoalListProps) {
  const listPadding = useListPadding();

  if (goals.length === 0) {
    return (
      <EmptyListMessage
        icon="archive"
        iconColor={colors.info}
        title="Nothing set aside"
        message="Archive a goal to give it a rest. It waits here until you want it back."
      />
    );
  }

  return (
    <FlashList
      data={goals}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GoalCard goal={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={listPadding}
    />
  );
}
