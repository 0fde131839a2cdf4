import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { RowContent, type RowProps } from './RowContent';
import { colors, sizes, type IconName } from '../../theme';

export interface ListRowProps extends RowProps {
  onPress: () => void;
  value?: string;
  /** `null` hides the default chevron. */
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const destructiveColors = { iconColor: colors.danger, titleColor: colors.danger };

/** Its label is "title, value", and its subtitle is the screen reader's hint. */
export function ListRow({
  onPress,
  value,
  trailingIcon = 'chevron-right',
  isDestructive,
  disabled,
  style,
  ...rowProps
}: ListRowProps) {
  return (
    <PressableScale
      label={value === undefined ? rowProps.title : `${rowProps.title}, ${value}`}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      <RowContent {...rowProps} {...(isDestructive && destructiveColors)}>
        {value !== undefined && (
          <AppText color={colors.textMuted} align="right" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailingIcon && (
          <Icon name={trailingIcon} size={sizes.iconMedium} color={colors.textMuted} />
        )}
      </RowContent>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
