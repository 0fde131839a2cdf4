import {
  GOAL_TEMPLATES,
  TEMPLATE_CATEGORIES,
  type GoalColor,
  type GoalTemplate,
  type TemplateCategory,
} from '@starwend/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TemplateCard } from './TemplateCard';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export interface TemplateGalleryProps extends PropsWithChildren {
  onSelect: (template: GoalTemplate) => void;
}

const categoryDisplays: Record<TemplateCategory, { label: string; color: GoalColor }> = {
  fitness: { label: 'Fitness', color: 'gold' },
  learning: { label: 'Learning', color: 'violet' },
  creative: { label: 'Creative work', color: 'pink' },
  career: { label: 'Career', color: 'blue' },
  money: { label: 'Money', color: 'teal' },
  home: { label: 'Home', color: 'gold' },
};

/** Above this font scale, a title's longest word no longer fits half of the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** `children` are the screen's dialogs. */
export function TemplateGallery({ onSelect, children }: TemplateGalleryProps) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - spacing.gutter * 2;
  const cardWidth =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE
      ? contentWidth
      : Math.floor((contentWidth - spacing.md) / 2);

  return (
    <Screen>
      <ScreenHeader title="Templates" />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            Borrow a plan
          </AppText>
          <AppText color={colors.textMuted}>
            Each one starts today. Change any step or date to make it yours.
          </AppText>
        </View>
        {TEMPLATE_CATEGORIES.map((category) => (
          <View key={category} style={styles.category}>
            <AppText role="heading" variant="overline" color={colors.textMuted}>
              {categoryDisplays[category].label}
            </AppText>
            <View style={styles.cards}>
              {GOAL_TEMPLATES.filter((template) => template.category === category).map(
                (template) => (
                  <TemplateCard
                    key={template.id}
                    template={template}
                    color={categoryDisplays[category].color}
                    width={cardWidth}
                    onPress={() => onSelect(template)}
                  />
                ),
              )}
            </View>
          </View>
        ))}
      </ScreenScrollView>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginTop: spacing.sm },
  category: { gap: spacing.sm, marginTop: spacing.xs },
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});
