import { StyleSheet, Text } from 'react-native';

import { getIconGlyph, type IconName } from '../../theme';

export interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

export function Icon({ name, size, color }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { color, fontSize: size, lineHeight: size }]}
    >
      {getIconGlyph(name)}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, fontFamily: 'Icons', includeFontPadding: false },
});
