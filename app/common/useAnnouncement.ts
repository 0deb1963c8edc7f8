import {useEffect} from 'react';
import {announce} from '../services/device/announce';
import type {Priority} from '../services/device/types';

/** Has a phone's screen reader say the text. */
export function useAnnouncement(
  text: string | null,
  priority: Priority = 'default',
): void {
  useEffect(() => {
    if (text) {
      announce(text, priority);
    }
  }, [text, priority]);
}
