import { getTitleError, type GoalColor, type PlanRequest } from '@starwend/core';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PlanItemList } from './PlanItemList';
import { PlanPathPreview } from './PlanPathPreview';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PlanEdits } from '../../hooks/usePlanEdits';
import { formatCount } from '../../lib/formatters';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, goalColors, motion, spacing } from '../../theme';
import { ListReview } from '../goal-form/paste/ListReview';
import { AnchoredScrollView, type AnchoredScrollViewHandle } from '../ui/AnchoredScrollView';
import { AppText } from '../ui/AppText';
import { MessageState } from '../ui/MessageState';

export interface PlanProposalProps {
  request: PlanRequest;
  color: GoalColor;
  edits: PlanEdits;
  scrollViewRef: Ref<AnchoredScrollViewHandle>;
}

export function PlanProposal({ request, color, edits, scrollViewRef }: PlanProposalProps) {
  const { items, isEditing, setItems } = edits;
  const { formatDateRange } = useDateFormatters();
  const countLabel = formatCount(items.length, 'checkpoint');
  useAnnouncement(`Your first draft has ${countLabel}.`);

  if (items.length === 0) {
    return (
      <MessageState
        icon="list-x"
        title="No checkpoints left"
        message="Tap Cancel to bring them all back."
      />
    );
  }

  return (
    <AnchoredScrollView ref={scrollViewRef}>
      <Animated.View entering={FadeIn.duration(motion.slowMs)} style={styles.content}>
        <View style={styles.header}>
          <AppText variant="overline" color={goalColors[color]}>
            Your first draft
          </AppText>
          <AppText role="heading" variant="display" numberOfLines={2}>
            {request.title}
          </AppText>
          <AppText variant="small" color={colors.textMuted}>
            {countLabel} · {formatDateRange(request)}
          </AppText>
        </View>
        <PlanPathPreview checkpointCount={items.length} />
        {isEditing ? (
          <ListReview
            reviewedItems={items.map((item) => ({
              ...item,
              dateStatus: 'given',
              error: getTitleError(item.title),
            }))}
            setItems={setItems}
          />
        ) : (
          <PlanItemList items={items} color={color} />
        )}
      </Animated.View>
    </AnchoredScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  header: { gap: spacing.xs, marginTop: spacing.sm },
});
