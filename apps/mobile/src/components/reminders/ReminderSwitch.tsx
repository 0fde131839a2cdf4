import { NotificationsOffRow } from './NotificationsOffRow';
import {
  useReminderPermission,
  useRequestReminderPermission,
} from '../../hooks/useReminderPermission';
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow';

/** A switch that turns on only with the notification permission, and asks for it if needed. */
export function ReminderSwitch({ onChange, ...rowProps }: SwitchRowProps) {
  const permission = useReminderPermission();
  const requestPermission = useRequestReminderPermission();

  function handleChange(isOn: boolean) {
    if (!isOn || permission === 'granted') {
      onChange(isOn);
      return;
    }
    requestPermission.mutate(undefined, {
      onSuccess(status) {
        if (status === 'granted') onChange(true);
      },
    });
  }

  if (permission === 'denied') return <NotificationsOffRow title={rowProps.title} />;
  return <SwitchRow {...rowProps} onChange={handleChange} />;
}
