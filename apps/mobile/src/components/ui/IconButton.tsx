import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { PressableScale } from './PressableScale';
import { colors, radii, sizes } from '../../theme';

export interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** A plain button has no circle, for use inside a card or a row. */
  variant?: 'filled' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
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
      <Icon size={sizes.icon} color={isFilled ? colors.text : colors.textMuted} />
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
