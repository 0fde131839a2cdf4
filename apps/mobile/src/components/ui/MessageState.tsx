import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { applyOpacity, colors, getTint, radii, sizes, spacing } from '../../theme';

export interface MessageStateProps extends PropsWithChildren {
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  message: string;
}

const BADGE_SIZE = 72;
const ICON_SIZE = 30;

/** Fills its parent with an empty, error or denied state. `children` are its buttons. */
export function MessageState({
  icon: Icon,
  iconColor = colors.info,
  title,
  message,
  children,
}: MessageStateProps) {
  const badgeStyle = {
    backgroundColor: getTint(iconColor),
    boxShadow: `0 0 44px ${applyOpacity(iconColor, 0.22)}`,
  };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.badge, badgeStyle]}>
        <Icon size={ICON_SIZE} color={iconColor} />
      </View>
      <AppText role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.textMuted} align="center" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxxl,
  },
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
  actions: { gap: spacing.sm, minWidth: 200, marginTop: spacing.lg },
});
