import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks `sendAccessibilityEvent`, which moves a screen reader's focus. */
export function installAccessibilityEvents(): void {
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
}
