import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typography, type TextVariant } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'center' | 'right';
  ref?: Ref<Text>;
}

/** Large headings grow less than body text, as they do in the systems' own type scales. */
const maxFontScales: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.7 };

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
