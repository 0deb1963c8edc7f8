import type {Priority} from './types';

/** A browser's screen reader goes by `role`. */
export function announce(_text: string, _priority: Priority): void {}
