/** Its message is written for the person who sent the photo. */
export class UnreadablePhotoError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UnreadablePhotoError';
  }
}

export const DAMAGED =
  'This photo is damaged or cut off. Try saving or sending it again.';

export function asDamagedPhoto(cause: unknown): never {
  throw new UnreadablePhotoError(DAMAGED, {cause});
}
