import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { getTint, radii, sizes } from '../../theme';

export interface IconBadgeProps {
  icon: LucideIcon;
  color: string;
}

export function IconBadge({ icon: Icon, color }: IconBadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <Icon size={sizes.iconMedium} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.iconBadge,
    height: sizes.iconBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
