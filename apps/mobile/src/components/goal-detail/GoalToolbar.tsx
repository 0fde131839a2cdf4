import type { Goal } from '@starwend/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { GoalMenu } from './GoalMenu';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export interface GoalToolbarProps {
  goal: Goal;
  scrollY: SharedValue<number>;
}

/** The scroll offsets between which the large title leaves and the compact one fades in. */
const TITLE_FADE_OFFSETS = [32, 64];
const BUTTON_STRIDE = sizes.touchTarget + spacing.md;

export function GoalToolbar({ goal, scrollY }: GoalToolbarProps) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  function openEditor() {
    router.navigate({ pathname: '/goals/[goalId]/edit', params: { goalId: goal.id } });
  }

  return (
    <View>
      <Animated.View aria-hidden style={[styles.compactTitle, fadeStyle]}>
        <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {goal.title}
        </AppText>
      </Animated.View>
      <ScreenHeader>
        {goal.status !== 'archived' && (
          <IconButton label="Edit goal" icon="pencil" onPress={openEditor} />
        )}
        <GoalMenu goal={goal} />
      </ScreenHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  compactTitle: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingLeft: spacing.gutter + BUTTON_STRIDE,
    paddingRight: spacing.gutter + BUTTON_STRIDE * 2,
    paddingBottom: spacing.sm,
    borderBottomColor: colors.border,
    borderBottomWidth: sizes.border,
  },
});
