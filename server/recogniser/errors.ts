import type {Model} from './Model';

/** The model cannot be had just now. The message says what to do. */
export class ModelError extends Error {
  override name = 'ModelError';
}

/** The network failed. The next start goes on from where this one stopped. */
export class DownloadError extends ModelError {}

/** Trying again at once will not help, so a stand-in may take its place. */
export class UnusableModelError extends ModelError {
  constructor(
    readonly model: Model,
    message: string,
  ) {
    super(message);
  }
}

/** The hub said no, and may say yes another day. */
export class RefusedModelError extends UnusableModelError {}
