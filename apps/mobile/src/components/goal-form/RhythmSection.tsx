import {
  countRhythmCheckpoints,
  hasValidDates,
  type CalendarDate,
  type GoalDraft,
  type Rhythm,
} from '@starwend/core';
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

function formatCountSummary(draft: GoalDraft, today: CalendarDate): string {
  if (!hasValidDates(draft)) return '';
  const count = countRhythmCheckpoints(draft, today);
  const matchesList = draft.isListUntouched || count === draft.checkpoints.length;
  const countText = formatCount(count, 'checkpoint').replace(' ', '\u00a0');
  return ` · ${countText}${matchesList ? '' : ' if you generate them'}`;
}

export function RhythmSection() {
  const today = useToday();
  const rhythm = useDraft(({ rhythmUnit, rhythmInterval }) => ({ rhythmUnit, rhythmInterval }));
  const countSummary = useDraft((draft) => formatCountSummary(draft, today));
  // The limit only stops an untouched list from being saved. Otherwise Generate explains it.
  const limitError = useDraft((draft) =>
    draft.isListUntouched && hasValidDates(draft) ? getRhythmLimitError(draft, today) : undefined,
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
          <AppText color={colors.textMuted}>{countSummary}</AppText>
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
