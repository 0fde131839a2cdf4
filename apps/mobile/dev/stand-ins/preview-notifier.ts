import { usePreviewState } from '../preview-state';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';

/** Returns the fake notifier with its permission bound to the preview's state. */
export function createPreviewNotifier(): FakeNotifier {
  const notifier = createFakeNotifier();
  notifier.permissionStatus = usePreviewState.getState().notificationPermission;
  usePreviewState.subscribe((state, previousState) => {
    if (state.notificationPermission === previousState.notificationPermission) return;
    notifier.permissionStatus = state.notificationPermission;
  });
  return notifier;
}
