import { useOpenSystemSettings } from '../../hooks/useSystemSettings';
import { colors } from '../../theme';
import { ListRow } from '../ui/ListRow';

export interface NotificationsOffRowProps {
  title: string;
}

export const NOTIFICATIONS_OFF_MESSAGE = 'Notifications off in system settings';

/** Replaces a reminder row while the permission is denied. */
export function NotificationsOffRow({ title }: NotificationsOffRowProps) {
  const openSettings = useOpenSystemSettings();

  return (
    <ListRow
      title={title}
      subtitle={NOTIFICATIONS_OFF_MESSAGE}
      icon="bell-off"
      iconColor={colors.overdue}
      trailingIcon="arrow-up-right"
      onPress={openSettings.mutate}
    />
  );
}
