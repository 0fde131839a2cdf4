import type { GoalColor, PlanRequest } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATION_SHAPE } from './illustration-shape';
import { useLocalPlannerAvailability, type PlannerKind } from '../../hooks/usePlanner';
import { formatRhythm } from '../../lib/formatters';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { useServices } from '../../providers/services';
import { colors, goalColors, spacing } from '../../theme';
import { CheckpointPathPreview } from '../checkpoint-path/CheckpointPathPreview';
import { ActionCard } from '../ui/ActionCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RowContent } from '../ui/RowContent';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Skeleton } from '../ui/Skeleton';

export interface PlannerChoicesProps {
  request: PlanRequest;
  color: GoalColor;
  onChoose: (planner: PlannerKind) => void;
  onGenerate: () => void;
}

export function PlannerChoices({ request, color, onChoose, onGenerate }: PlannerChoicesProps) {
  const { apiUrl } = useServices();
  const { formatDateRange } = useDateFormatters();
  const { data: isLocalAvailable, isPending } = useLocalPlannerAvailability();

  if (isPending) return <Skeleton />;

  return (
    <ScreenScrollView>
      <View style={styles.text}>
        <AppText role="heading" variant="display">
          Get a first draft
        </AppText>
        <AppText color={colors.textMuted}>You can change every checkpoint afterwards.</AppText>
      </View>
      <View style={styles.choices}>
        {isLocalAvailable && (
          <ActionCard
            title="On-device"
            subtitle="Nothing leaves your phone"
            icon="smartphone"
            iconColor={goalColors.teal}
            onPress={() => onChoose('local')}
          />
        )}
        {apiUrl === null ? (
          <Card accessible style={styles.unavailableCard}>
            <RowContent
              title="Cloud is unavailable"
              titleVariant="heading"
              subtitle="This version of the app works offline only"
              icon="cloud-off"
              iconColor={colors.textMuted}
            />
          </Card>
        ) : (
          <ActionCard
            title="Cloud"
            subtitle="You approve what is sent"
            icon="cloud"
            iconColor={colors.info}
            onPress={() => onChoose('cloud')}
          />
        )}
      </View>
      <CheckpointPathPreview
        shape={ILLUSTRATION_SHAPE}
        color={color}
        layout="diagonal"
        maxScale={1.1}
        style={styles.illustration}
      />
      <View accessible style={styles.text}>
        <AppText variant="heading" align="center">
          {request.title}
        </AppText>
        <AppText variant="small" color={colors.textMuted} align="center">
          {formatDateRange(request)} · {formatRhythm(request)}
        </AppText>
      </View>
      {apiUrl === null && !isLocalAvailable && (
        <Button label="Generate checkpoints" onPress={onGenerate} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginTop: spacing.sm },
  choices: { gap: spacing.md },
  unavailableCard: { paddingVertical: spacing.xs },
  illustration: { flexGrow: 1, minHeight: 96, marginHorizontal: spacing.lg },
});
