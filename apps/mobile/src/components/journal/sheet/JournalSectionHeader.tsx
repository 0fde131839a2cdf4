import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../../lib/formatters';
import { colors, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

export interface JournalSectionHeaderProps {
  entryCount: number;
  /** Shows the Add entry button. */
  onAddEntry?: () => void;
}

export function JournalSectionHeader({ entryCount, onAddEntry }: JournalSectionHeaderProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color={colors.textMuted}>
        {entryCount === 0 ? 'Journal' : `Journal · ${formatNumber(entryCount)}`}
      </AppText>
      {onAddEntry && (
        <Button label="Add entry" variant="link" size="compact" icon="plus" onPress={onAddEntry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
