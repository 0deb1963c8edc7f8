/** The file is not a photo that this device can decode. */
export class UnreadablePhotoError extends Error {
  override readonly name = 'UnreadablePhotoError';
  readonly isHeic: boolean;

  constructor(isHeic: boolean, options?: ErrorOptions) {
    super('The photo cannot be decoded.', options);
    this.isHeic = isHeic;
  }
}
