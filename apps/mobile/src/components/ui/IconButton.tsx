import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, radii, sizes, type IconName } from '../../theme';

export interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** A plain button has no circle, for use inside a card or a row. */
  variant?: 'filled' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'filled',
  disabled,
}: IconButtonProps) {
  const isFilled = variant === 'filled';

  return (
    <PressableScale
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={sizes.icon} color={isFilled ? colors.text : colors.textMuted} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: {
    backgroundColor: colors.surfaceTranslucent,
    borderColor: colors.border,
    borderWidth: sizes.border,
  },
});
