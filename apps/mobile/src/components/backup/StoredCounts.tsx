import type { DataCounts } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useDataCounts } from '../../hooks/useStoredData';
import { formatNumber } from '../../lib/formatters';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

const COLUMNS: { key: keyof DataCounts; singular: string; plural: string }[] = [
  { key: 'goalCount', singular: 'goal', plural: 'goals' },
  { key: 'entryCount', singular: 'entry', plural: 'entries' },
  { key: 'photoCount', singular: 'photo', plural: 'photos' },
];

/** What a backup would hold. A count that has not been read shows as a dash. */
export function StoredCounts() {
  const counts = useDataCounts().data;

  return (
    <View style={styles.row}>
      {COLUMNS.map(({ key, singular, plural }) => {
        const value = counts ? formatNumber(counts[key]) : '–';
        const unit = counts?.[key] === 1 ? singular : plural;
        return (
          <View key={key} accessible aria-label={`${value} ${unit}`} style={styles.column}>
            <AppText variant="title">{value}</AppText>
            <AppText variant="overline" color={colors.textMuted}>
              {unit}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  column: { flexGrow: 1, alignItems: 'center', minWidth: '30%' },
});
