import type { BackupProgress } from '@starwend/core';
import { useKeepAwake } from 'expo-keep-awake';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatNumber } from '../../lib/formatters';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export interface ProgressDialogProps {
  title: string;
  progress: BackupProgress;
  onCancel: () => void;
}

/** The share of the bar for the step before the photos, and again for the step after them. */
const OUTER_STEP_PERCENT = 5;

function describeProgress(progress: BackupProgress): { label: string; percent: number } {
  switch (progress.step) {
    case 'reading':
      return { label: 'Reading goals and journal', percent: OUTER_STEP_PERCENT };
    case 'photos': {
      const { index, totalCount } = progress;
      return {
        label: `Photo ${formatNumber(index + 1)} of ${formatNumber(totalCount)}`,
        percent: OUTER_STEP_PERCENT + (index / totalCount) * (100 - 2 * OUTER_STEP_PERCENT),
      };
    }
    case 'writing':
      return { label: 'Saving goals and journal', percent: 100 - OUTER_STEP_PERCENT };
  }
}

/** It is open while mounted. A tap beside it does not cancel. */
export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps) {
  const { label, percent } = describeProgress(progress);
  useAnnouncement(title);
  // Auto-lock would suspend the task. Releasing the lock rejects if Android's activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Dialog
      title={title}
      message="Keep Starwend open until this finishes."
      onClose={() => undefined}
    >
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        style={styles.progress}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <View style={styles.status}>
          <AppText variant="smallStrong" style={styles.label}>
            {label}
          </AppText>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </View>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.surfaceSelected },
  fill: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
});
