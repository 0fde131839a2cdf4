import {
  findExcludedCheckpoint,
  getDateRangeError,
  setDraftDates,
  type DateRange,
  type GoalDraft,
} from '@starwend/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDraft, useUpdateDraft } from '../../hooks/useDraft';
import type { DateFormatters } from '../../lib/formatters';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { spacing } from '../../theme';
import { DateField } from '../ui/DateField';
import { FieldError } from '../ui/FieldError';

/** Below this width at font scale 1, a date would wrap, so the fields stack instead. */
const MIN_FIELD_WIDTH = 154;

function getDatesError(draft: GoalDraft, { formatDate }: DateFormatters): string | undefined {
  const excluded = findExcludedCheckpoint(draft);
  return (
    getDateRangeError(draft) ??
    (excluded &&
      `“${excluded.title.trim()}” is already lit. Choose dates that include ${formatDate(excluded.dueDate)}.`)
  );
}

export function DateRangeSection() {
  const { today, formatters } = useDeviceCalendar();
  const { startDate, targetDate, error } = useDraft((draft) => ({
    startDate: draft.startDate,
    targetDate: draft.targetDate,
    error: getDatesError(draft, formatters),
  }));
  const updateDraft = useUpdateDraft();
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const hasError = error !== undefined;

  function setDates(changes: Partial<DateRange>) {
    updateDraft((draft) => setDraftDates(draft, changes, today));
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <View style={cellStyle}>
          <DateField
            label="Start date"
            value={startDate}
            hasError={hasError}
            onChange={(date) => setDates({ startDate: date })}
          />
        </View>
        <View style={cellStyle}>
          <DateField
            label="Target date"
            value={targetDate}
            hasError={hasError}
            onChange={(date) => setDates({ targetDate: date })}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs + spacing.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
