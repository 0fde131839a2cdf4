import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE } from './band-metrics';
import { OffscreenIndicator, type OffscreenTarget } from './OffscreenIndicator';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

export interface EdgeButtonProps extends OffscreenTarget {
  label: string;
  text: string;
  color: string;
  backgroundColor: string;
  centerY: number;
  onPress: () => void;
}

/** Points toward `day`. It shows only while that day is beyond the viewport's edge on `side`. */
export function EdgeButton(props: EdgeButtonProps) {
  const { label, text, color, backgroundColor, centerY, onPress, ...target } = props;
  const { side } = target;

  return (
    <OffscreenIndicator {...target} top={centerY - sizes.touchTarget / 2} inset={spacing.gutter}>
      <PressableScale label={label} onPress={onPress} style={styles.button}>
        <View style={[styles.pill, pillStyles[side], { backgroundColor }]}>
          <Icon name={`chevron-${side}`} size={sizes.iconSmall} color={color} />
          <AppText variant="overline" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {text}
          </AppText>
        </View>
      </PressableScale>
    </OffscreenIndicator>
  );
}

const styles = StyleSheet.create({
  button: { height: sizes.touchTarget, justifyContent: 'center' },
  pill: { alignItems: 'center', gap: spacing.xxs, padding: spacing.xs, borderRadius: radii.pill },
});

const pillStyles = StyleSheet.create({
  left: { flexDirection: 'row', paddingRight: spacing.md },
  right: { flexDirection: 'row-reverse', paddingLeft: spacing.md },
});
