import type { DataCounts } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/formatters';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';

export interface CountComparisonProps {
  /** `undefined` if they could not be read. */
  storedCounts: DataCounts | undefined;
  backupCounts: DataCounts;
}

const ROWS: { key: keyof DataCounts; label: string }[] = [
  { key: 'goalCount', label: 'Goals' },
  { key: 'checkpointCount', label: 'Checkpoints' },
  { key: 'entryCount', label: 'Entries' },
  { key: 'photoCount', label: 'Photos' },
];

/** Three columns would break words in half at a larger font scale. */
const MAX_FONT_SCALE = 1.3;

export function CountComparison({ storedCounts, backupCounts }: CountComparisonProps) {
  const cellProps = {
    align: 'right',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.cell,
  } as const;

  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <AppText {...cellProps} variant="overline" color={colors.textMuted}>
          Now
        </AppText>
        <AppText {...cellProps} variant="overline" color={colors.accent}>
          Backup
        </AppText>
      </View>
      {ROWS.map(({ key, label }) => {
        const storedCount = storedCounts ? formatNumber(storedCounts[key]) : 'unknown';
        const backupCount = formatNumber(backupCounts[key]);
        return (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${storedCount} now, ${backupCount} in the backup`}
            style={styles.row}
          >
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
              {label}
            </AppText>
            <AppText {...cellProps} color={colors.textMuted}>
              {storedCount}
            </AppText>
            <AppText {...cellProps} variant="bodyStrong" color={colors.accent}>
              {backupCount}
            </AppText>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flexGrow: 1 },
  cell: { flexBasis: '30%', flexShrink: 1 },
});
