import { StyleSheet, View } from 'react-native';

import { colors, spacing, type IconName } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';

export interface PrivacyItemProps {
  icon: IconName;
  iconColor: string;
  title: string;
  text: string;
}

export function PrivacyItem({ icon, iconColor, title, text }: PrivacyItemProps) {
  return (
    <View accessible style={styles.item}>
      <IconBadge icon={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color={colors.textMuted}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
