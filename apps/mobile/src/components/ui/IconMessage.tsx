import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { applyOpacity, colors, getTint, radii, sizes, spacing, type IconName } from '../../theme';

export interface IconMessageProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  message: string;
}

const BADGE_SIZE = 72;
const ICON_SIZE = 30;

/** A large round icon above a centered heading and message. */
export function IconMessage({ icon, iconColor = colors.info, title, message }: IconMessageProps) {
  const badgeStyle = {
    backgroundColor: getTint(iconColor),
    boxShadow: `0 0 44px ${applyOpacity(iconColor, 0.22)}`,
  };

  return (
    <View style={styles.container}>
      <View style={[styles.badge, badgeStyle]}>
        <Icon name={icon} size={ICON_SIZE} color={iconColor} />
      </View>
      <AppText role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.textMuted} align="center" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.pill,
  },
  text: { maxWidth: 300 },
});
