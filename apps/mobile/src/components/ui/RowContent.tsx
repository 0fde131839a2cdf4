import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { colors, sizes, spacing, type IconName } from '../../theme';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  titleColor?: string;
  titleVariant?: 'body' | 'heading';
}

/** The layout of a row: an icon badge, a title over a subtitle, and `children` at the end. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconColor = colors.accent,
  titleColor,
  titleVariant,
  children,
}: PropsWithChildren<RowProps>) {
  return (
    <View style={styles.row}>
      {icon && <IconBadge icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color={colors.textMuted}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
