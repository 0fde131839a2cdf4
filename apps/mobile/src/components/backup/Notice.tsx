import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { getTint, radii, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

export interface NoticeProps {
  icon: LucideIcon;
  color: string;
  text: string;
}

export function Notice({ icon: Icon, color, text }: NoticeProps) {
  return (
    <View style={[styles.notice, { backgroundColor: getTint(color) }]}>
      <Icon size={sizes.iconMedium} color={color} />
      <AppText variant="small" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
