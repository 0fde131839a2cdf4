import { createContext, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes } from '../../theme';

/** The background color of cards. A sheet provides a lighter one than a screen. */
export const CardColorContext = createContext<string>(colors.surface);

/** For a card that is not a plain view, such as a pressable one. */
export function useCardStyle() {
  return [styles.card, { backgroundColor: use(CardColorContext) }];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.card,
  },
});
