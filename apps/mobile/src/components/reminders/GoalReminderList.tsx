import { FlashList } from '@shopify/flash-list';
import type { Goal } from '@starwend/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GoalReminderCard } from './GoalReminderCard';
import { ReminderDeliveryNotice } from './ReminderDeliveryNotice';
import { ReminderTimeRow } from './ReminderTimeRow';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../theme';
import { ActionCard } from '../ui/ActionCard';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';

export interface GoalReminderListProps {
  goals: Goal[];
}

function ListHeader() {
  return (
    <View style={styles.header}>
      <ListGroup footnote="One reminder arrives the day before each checkpoint, and one on the day.">
        <ReminderTimeRow setting="checkpointReminderTime" />
      </ListGroup>
      <ReminderDeliveryNotice />
      <AppText role="heading" variant="overline" color={colors.textMuted} style={styles.caption}>
        Active goals
      </AppText>
    </View>
  );
}

function NewGoalCard() {
  return (
    <ActionCard
      title="Plant a goal"
      subtitle="Its switch will appear here."
      icon="plus"
      onPress={() => router.navigate('/goals/new')}
    />
  );
}

/** The time of checkpoint reminders, above a switch for each active goal in `goals`. */
export function GoalReminderList({ goals }: GoalReminderListProps) {
  const bottomInset = useBottomInset();

  return (
    <FlashList
      data={goals.filter(({ status }) => status === 'active')}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GoalReminderCard goal={item} />}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={NewGoalCard}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  caption: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
