import type { FakeNotifier } from '../stand-ins/fake-notifier';

export interface NotifierControlsProps {
  notifier: FakeNotifier;
}

export function NotifierControls({ notifier }: NotifierControlsProps) {
  return (
    <fieldset>
      <legend>Notifications</legend>
      {notifier.scheduled.length} scheduled
    </fieldset>
  );
}
