import type { Goal, GoalCompletion } from '@starwend/core';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GoalTitle } from './GoalTitle';
import { SummaryDrawing } from './SummaryDrawing';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useEntryCounts } from '../../hooks/useJournal';
import { formatNumber } from '../../lib/formatters';
import { navigateHome, navigateToEntryEditor } from '../../lib/navigation';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, goalColors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

export interface GoalSummaryProps {
  goal: Goal;
  completion: GoalCompletion;
}

interface StatisticProps {
  count: number;
  singular: string;
  plural: string;
}

function Statistic({ count, singular, plural }: StatisticProps) {
  const unit = count === 1 ? singular : plural;

  return (
    <View accessible aria-label={`${formatNumber(count)} ${unit}`} style={styles.statistic}>
      <AppText variant="title">{formatNumber(count)}</AppText>
      <AppText variant="small" color={colors.textMuted} align="center">
        {unit}
      </AppText>
    </View>
  );
}

export function GoalSummary({ goal, completion }: GoalSummaryProps) {
  const bottomInset = useBottomInset();
  const closeScreen = useCloseScreen();
  const { formatLongDate } = useDateFormatters();
  const entryCounts = useEntryCounts(goal.id).data;
  const finalCheckpoint = goal.checkpoints.at(-1);

  return (
    <View style={styles.summary}>
      <View style={styles.closeButton}>
        <IconButton label="Close" icon="x" onPress={closeScreen} />
      </View>
      <SummaryDrawing goal={goal} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        style={styles.scrollView}
      >
        <View style={styles.heading}>
          <AppText variant="overline" color={goalColors[goal.color]} align="center">
            Constellation complete
          </AppText>
          <GoalTitle title={goal.title} align="center" />
        </View>
        <Card style={styles.statistics}>
          <Statistic count={goal.checkpoints.length} singular="star lit" plural="stars lit" />
          <Statistic count={completion.dayCount} singular="day" plural="days" />
          {entryCounts && (
            <Statistic count={entryCounts.entryCount} singular="entry" plural="entries" />
          )}
        </Card>
        <ButtonRow>
          <Button
            label="Back to your sky"
            variant="secondary"
            onPress={navigateHome}
            style={styles.button}
          />
          {finalCheckpoint && goal.status !== 'archived' && (
            <Button
              label="Write about it"
              onPress={() => navigateToEntryEditor(finalCheckpoint.id)}
              style={styles.button}
            />
          )}
        </ButtonRow>
        <View style={styles.footnote}>
          <AppText variant="small" color={colors.textMuted} align="center">
            {`Completed ${formatLongDate(completion.completionDate)}`}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  closeButton: { position: 'absolute', zIndex: 1, left: spacing.gutter },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  heading: { gap: spacing.xxs },
  statistics: { flexDirection: 'row', paddingVertical: spacing.md },
  statistic: { flex: 1, alignItems: 'center' },
  // With less padding, both buttons fit on one line of a small phone.
  button: { paddingHorizontal: spacing.sm },
  // The Undo toast covers this area, which keeps it off the buttons.
  footnote: { justifyContent: 'center', minHeight: sizes.button },
});
