export type PhotoFault =
  'unreadable' | 'unknownFormat' | 'tooLarge' | 'decoderUnreachable';

/** The file is not a photo that this device can decode. */
export class UnreadablePhotoError extends Error {
  override readonly name = 'UnreadablePhotoError';

  constructor(
    readonly fault: PhotoFault,
    options?: ErrorOptions,
  ) {
    super('The photo cannot be decoded.', options);
  }
}

export function asUnreadablePhoto(cause: unknown): never {
  throw cause instanceof UnreadablePhotoError
    ? cause
    : new UnreadablePhotoError('unreadable', {cause});
}
