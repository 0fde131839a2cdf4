import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

const ICON_SIZE = 26;

export function NewGoalButton() {
  return (
    <PressableScale
      label="New goal"
      onPress={() => router.navigate('/goals/new')}
      style={[styles.button, { bottom: useBottomInset() }]}
    >
      <Icon name="plus" size={ICON_SIZE} color={colors.textOnAccent} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
});
