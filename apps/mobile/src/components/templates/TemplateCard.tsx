import {
  scheduleTemplate,
  type CheckpointState,
  type GoalColor,
  type GoalTemplate,
} from '@starwend/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../lib/formatters';
import { useToday } from '../../providers/CalendarProvider';
import { colors, sizes, spacing } from '../../theme';
import { CheckpointPathThumbnail } from '../checkpoint-path/CheckpointPathThumbnail';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { PressableScale } from '../ui/PressableScale';

export interface TemplateCardProps {
  template: GoalTemplate;
  color: GoalColor;
  width: number;
  onPress: () => void;
}

const MIN_THUMBNAIL_HEIGHT = 104;

export function TemplateCard({ template, color, width, onPress }: TemplateCardProps) {
  const today = useToday();
  const { shape, states } = useMemo(
    () => ({
      shape: { id: template.id, ...scheduleTemplate(template, today) },
      states: template.checkpointTitles.map((): CheckpointState => 'done'),
    }),
    [template, today],
  );
  const stepCount = template.checkpointTitles.length;
  const details = [
    formatCount(stepCount * template.rhythmInterval, template.rhythmUnit),
    formatCount(stepCount, 'step'),
  ];

  return (
    <PressableScale
      label={[template.title, ...details].join(', ')}
      accessibilityHint={template.destination}
      onPress={onPress}
      style={[useCardStyle(), { width }]}
    >
      <CheckpointPathThumbnail
        shape={shape}
        states={states}
        color={color}
        layout="diagonal"
        maxScale={0.42}
        width={width - sizes.border * 2}
        height={Math.max(MIN_THUMBNAIL_HEIGHT, Math.round(width / 2))}
      />
      <View style={styles.text}>
        <AppText variant="heading">{template.title}</AppText>
        <AppText variant="small" color={colors.textMuted}>
          {details.map((detail) => detail.replace(' ', '\u00a0')).join(' · ')}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
});
