import { useState } from 'react';

import { TimePickerSheet } from './TimePickerSheet';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { ListRow } from '../ui/ListRow';

export interface ReminderTimeRowProps {
  setting: keyof typeof sheetHeaders;
}

const sheetHeaders = {
  dailyTime: { title: 'Daily reminder', subtitle: 'Every day, while a goal is active.' },
  checkpointReminderTime: {
    title: 'Checkpoint reminders',
    subtitle: 'The day before, and on the day.',
  },
};

export function ReminderTimeRow({ setting }: ReminderTimeRowProps) {
  const time = useSettings()[setting];
  const updateSettings = useUpdateSettings();
  const { formatTime } = useDateFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Time"
        icon="clock"
        value={formatTime(time)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePickerSheet
          {...sheetHeaders[setting]}
          value={time}
          onSelect={(nextTime) => updateSettings.mutate({ [setting]: nextTime })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
