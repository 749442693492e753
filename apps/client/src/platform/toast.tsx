import { toast as show } from 'burnt';
import { AccessibilityInfo } from 'react-native';

export function toast(title: string): void {
  show({ title, preset: 'done' });
  AccessibilityInfo.announceForAccessibility(title);
}

/** Phones draw their own toasts. */
export function ToastHost(): null {
  return null;
}
