import { countRhythmCheckpoints, hasValidDates, type Rhythm } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { IntervalStepper } from './IntervalStepper';
import { formatRhythmOffer, getRhythmLimitError } from './rhythm-limit';
import { useDraft, useUpdateDraft } from '../../hooks/useDraft';
import { announceMessage } from '../../lib/announce';
import { formatCount, formatRhythm } from '../../lib/formatters';
import { useToday } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FieldError } from '../ui/FieldError';
import { SegmentedControl } from '../ui/SegmentedControl';

const SEGMENTS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'biweekly', label: 'Biweekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

const segmentRhythms: Record<Segment, Rhythm> = {
  weekly: { rhythmUnit: 'week', rhythmInterval: 1 },
  biweekly: { rhythmUnit: 'week', rhythmInterval: 2 },
  monthly: { rhythmUnit: 'month', rhythmInterval: 1 },
};

function getSegment({ rhythmUnit, rhythmInterval }: Rhythm): Segment {
  if (rhythmUnit === 'month') return 'monthly';
  return rhythmInterval === 2 ? 'biweekly' : 'weekly';
}

export function RhythmSection() {
  const today = useToday();
  const rhythm = useDraft(({ rhythmUnit, rhythmInterval }) => ({ rhythmUnit, rhythmInterval }));
  const checkpointCount = useDraft((draft) =>
    hasValidDates(draft) ? countRhythmCheckpoints(draft, today) : undefined,
  );
  const limitError = useDraft((draft) =>
    hasValidDates(draft) ? getRhythmLimitError(draft, today) : undefined,
  );
  const updateDraft = useUpdateDraft();
  const nearestRhythm = limitError?.nearestRhythm;

  function setRhythm(nextRhythm: Rhythm) {
    updateDraft((draft) => ({ ...draft, ...nextRhythm }));
    announceMessage(formatRhythm(nextRhythm));
  }

  return (
    <Field label="Rhythm">
      <SegmentedControl
        label="Rhythm"
        optionRole="radio"
        options={SEGMENTS}
        value={getSegment(rhythm)}
        onChange={(segment) => setRhythm(segmentRhythms[segment])}
      />
      <View style={styles.summaryRow}>
        <AppText style={styles.summary}>
          {formatRhythm(rhythm)}
          {checkpointCount !== undefined && (
            <AppText color={colors.textMuted}>
              {' '}
              · {formatCount(checkpointCount, 'checkpoint')}
            </AppText>
          )}
        </AppText>
        <IntervalStepper
          interval={rhythm.rhythmInterval}
          onChange={(rhythmInterval) => setRhythm({ ...rhythm, rhythmInterval })}
        />
      </View>
      {limitError && (
        <View style={styles.limitError}>
          <FieldError message={limitError.message} />
          {nearestRhythm && (
            <Button
              label={formatRhythmOffer(nearestRhythm)}
              variant="link"
              size="compact"
              onPress={() => setRhythm(nearestRhythm)}
            />
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxs,
  },
  summary: { flex: 1 },
  limitError: { alignItems: 'flex-start' },
});
