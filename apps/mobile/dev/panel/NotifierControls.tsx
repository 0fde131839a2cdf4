import type { FakeNotification, FakeNotifier } from '../stand-ins/fake-notifier';
import { useNotificationQueue } from '../stand-ins/preview-notifier';

export interface NotifierControlsProps {
  notifier: FakeNotifier;
}

interface NotificationListProps {
  title: string;
  notifications: FakeNotification[];
  actionLabel: string;
  onAction: (notification: FakeNotification) => void;
}

function formatTrigger({ dailyTime, fireAt = '' }: FakeNotification): string {
  return dailyTime ? `Daily at ${dailyTime}` : `${fireAt.slice(0, 16).replace('T', ' ')} UTC`;
}

function NotificationList({ title, notifications, actionLabel, onAction }: NotificationListProps) {
  return (
    <fieldset style={{ maxHeight: 260, overflowY: 'auto' }}>
      <legend>
        {title} ({notifications.length})
      </legend>
      {notifications.length === 0 && 'None'}
      {notifications.map((notification) => (
        <div key={notification.id} style={{ display: 'flex', alignItems: 'center', gap: 8 }}>
          <div style={{ flex: 1 }}>
            <strong>{notification.title}</strong>
            <div>{notification.body}</div>
            <small>{formatTrigger(notification)}</small>
          </div>
          <button onClick={() => onAction(notification)}>{actionLabel}</button>
        </div>
      ))}
    </fieldset>
  );
}

export function NotifierControls({ notifier }: NotifierControlsProps) {
  const { scheduled, delivered } = useNotificationQueue();
  const soonestFirst = [...scheduled].sort((left, right) =>
    (left.fireAt ?? '').localeCompare(right.fireAt ?? ''),
  );

  return (
    <>
      <NotificationList
        title="Pending notifications"
        notifications={soonestFirst}
        actionLabel="Fire"
        onAction={({ id }) => notifier.fireNotification(id)}
      />
      <NotificationList
        title="Delivered notifications"
        notifications={delivered}
        actionLabel="Tap"
        onAction={({ checkpointId }) => notifier.tapNotification(checkpointId)}
      />
    </>
  );
}
