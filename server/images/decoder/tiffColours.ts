const COMPRESSION = 259;
const COLOUR_MODEL = 262;
const JPEG_COMPRESSIONS = [6, 7];
const Y_CB_CR = 6;
const CLASSIC_TIFF = 42;
const ENTRY_BYTES = 12;

/** libvips would take these for RGB, and give a picture in false colours. */
export function isRawYCbCr(tiff: Buffer): boolean {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.toString('latin1', 0, 2) === 'II';
  const shortAt = (at: number): number => view.getUint16(at, isLittleEndian);
  if (shortAt(2) !== CLASSIC_TIFF) {
    return false;
  }
  const page = view.getUint32(4, isLittleEndian);
  const tags = new Map(
    Array.from({length: shortAt(page)}, (_, index) => {
      const entry = page + 2 + index * ENTRY_BYTES;
      return [shortAt(entry), shortAt(entry + 8)];
    }),
  );
  return (
    tags.get(COLOUR_MODEL) === Y_CB_CR &&
    !JPEG_COMPRESSIONS.includes(tags.get(COMPRESSION) ?? 1)
  );
}
