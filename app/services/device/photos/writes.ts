// A restored find is on screen before its photo has come.
import {useSyncExternalStore} from 'react';

const writeCounts = new Map<string, number>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function announceWrite(path: string): void {
  writeCounts.set(path, (writeCounts.get(path) ?? 0) + 1);
  listeners.forEach(listener => listener());
}

/** How often the file has been written since launch. */
export function useWriteCount(path: string): number {
  return useSyncExternalStore(subscribe, () => writeCounts.get(path) ?? 0);
}
