import { ReminderSwitch } from './ReminderSwitch';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { SwitchRowProps } from '../ui/SwitchRow';

/** The switch for one goal's checkpoint reminders. */
export function GoalReminderSwitch({ onChange, ...rowProps }: SwitchRowProps) {
  const { reminderOfferDismissed } = useSettings();
  const updateSettings = useUpdateSettings();

  function handleChange(isOn: boolean) {
    // A user who has found this switch needs no offer.
    if (!reminderOfferDismissed) updateSettings.mutate({ reminderOfferDismissed: true });
    onChange(isOn);
  }

  return (
    <ReminderSwitch
      icon="bell"
      subtitle="The day before and on the day"
      {...rowProps}
      onChange={handleChange}
    />
  );
}
