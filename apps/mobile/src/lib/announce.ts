import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
