import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, getTint, radii, shadows, sizes, spacing, type IconName } from '../../theme';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'muted' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface VariantSpec {
  textColor: string;
  iconColor?: string;
  container?: ViewStyle;
}

const variants: Record<ButtonVariant, VariantSpec> = {
  primary: {
    textColor: colors.textOnAccent,
    container: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  },
  secondary: {
    textColor: colors.text,
    iconColor: colors.accent,
    container: {
      backgroundColor: colors.surfaceRaised,
      borderColor: colors.border,
      borderWidth: sizes.border,
    },
  },
  danger: { textColor: colors.danger, container: { backgroundColor: getTint(colors.danger) } },
  plain: { textColor: colors.text },
  muted: { textColor: colors.textMuted },
  link: { textColor: colors.accent, container: { paddingHorizontal: 0 } },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  isBusy = false,
  style,
}: ButtonProps) {
  const { textColor, iconColor = textColor, container } = variants[variant];

  return (
    <PressableScale
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[size], container, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={textColor} />}
      {icon && !isBusy && <Icon name={icon} size={sizes.iconMedium} color={iconColor} />}
      <AppText variant="bodyStrong" color={textColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
