import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

export interface StrategyOptionProps {
  title: string;
  /** The outcome of an available option, or the reason for an unavailable one. */
  description: string;
  isSelected: boolean;
  isAvailable: boolean;
  onSelect: () => void;
}

export function StrategyOption({
  title,
  description,
  isSelected,
  isAvailable,
  onSelect,
}: StrategyOptionProps) {
  const cardStyle = useCardStyle();
  const label = `${title}, ${description}`;
  const unselectedIcon = isAvailable ? 'circle' : 'ban';
  const content = (
    <>
      {isSelected ? (
        <Icon name="circle-check" size={sizes.icon} color={colors.accent} />
      ) : (
        <Icon name={unselectedIcon} size={sizes.icon} color={colors.textMuted} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isAvailable ? colors.text : colors.textMuted}>
          {title}
        </AppText>
        <AppText variant="small" color={colors.textMuted}>
          {description}
        </AppText>
      </View>
    </>
  );

  // A disabled pressable would fade the reason below a readable contrast.
  if (!isAvailable) {
    return (
      <View
        accessible
        role="radio"
        aria-label={label}
        aria-checked={false}
        aria-disabled
        style={[cardStyle, styles.option, styles.unavailable]}
      >
        {content}
      </View>
    );
  }

  return (
    <PressableScale
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[cardStyle, styles.option, isSelected && styles.selected]}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { borderColor: colors.accent },
  unavailable: { backgroundColor: colors.surface },
  text: { flex: 1, gap: spacing.xxs },
});
