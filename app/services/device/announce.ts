import {AccessibilityInfo} from 'react-native';
import type {Priority} from './types';

/** On iOS, a change of screen cuts off all but a high priority. */
export function announce(text: string, priority: Priority): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, {priority});
}
