/** The model cannot be had just now. The message says what to do. */
export class ModelError extends Error {
  override name = 'ModelError';
}

/** Trying again will not help: the hub refuses it, or it gives wrong answers. */
export class UnusableModelError extends ModelError {}
