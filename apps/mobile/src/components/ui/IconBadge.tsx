import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { getTint, radii, sizes, type IconName } from '../../theme';

export interface IconBadgeProps {
  icon: IconName;
  color: string;
}

export function IconBadge({ icon, color }: IconBadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={sizes.iconMedium} color={color} />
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
