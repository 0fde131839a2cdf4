import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { RowContent, type RowProps } from './RowContent';
import { colors, sizes, type IconName } from '../../theme';

export interface ListRowProps extends RowProps {
  onPress: () => void;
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
  trailingIcon = 'chevron-right',
  isDestructive,
  disabled,
  style,
  ...rowProps
}: ListRowProps) {
  const { title, subtitle, value } = rowProps;

  return (
    <PressableScale
      label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      <RowContent {...rowProps} {...(isDestructive && destructiveColors)}>
        {trailingIcon && (
          <Icon name={trailingIcon} size={sizes.iconMedium} color={colors.textMuted} />
        )}
      </RowContent>
    </PressableScale>
  );
}
