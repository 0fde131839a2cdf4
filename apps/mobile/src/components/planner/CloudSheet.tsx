import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { IconBadge } from '../ui/IconBadge';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';

/** A sheet whose heading is its `label`, beside the cloud icon. */
export function CloudSheet({ children, ...sheetProps }: SheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.header}>
        <IconBadge icon="cloud" color={colors.info} />
        <SheetHeader title={sheetProps.label} />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
