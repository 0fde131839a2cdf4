import { StyleSheet, View } from 'react-native';

import { getTint, radii, sizes, spacing, type IconName } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface NoticeProps {
  icon: IconName;
  color: string;
  text: string;
}

export function Notice({ icon, color, text }: NoticeProps) {
  return (
    <View style={[styles.notice, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={sizes.iconMedium} color={color} />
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
