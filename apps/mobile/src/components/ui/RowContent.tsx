import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { colors, sizes, spacing, type IconName } from '../../theme';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Shown opposite the title, or below it if both do not fit. */
  value?: string;
  icon?: IconName;
  iconColor?: string;
  titleColor?: string;
  titleVariant?: 'body' | 'heading';
}

/** Fits a long word at font scale 1. */
const MIN_TITLE_WIDTH = 88;

/** The layout of a row: an icon badge, a title over a subtitle, and `children` at the end. */
export function RowContent({
  title,
  subtitle,
  value,
  icon,
  iconColor = colors.accent,
  titleColor,
  titleVariant,
  children,
}: PropsWithChildren<RowProps>) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {icon && <IconBadge icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color={colors.textMuted}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color={colors.textMuted}>{value}</AppText>}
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
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
