const MARKER = 0xff;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const ADOBE = 0xee;
const COMMENT = 0xfe;

function isMetadata(marker: number): boolean {
  return (marker >= 0xe0 && marker <= 0xef) || marker === COMMENT;
}

/** Within a scan, 0xFF is followed by a stuffed zero or a restart marker. */
function endOfScan(jpeg: Buffer, from: number): number {
  let at = jpeg.indexOf(MARKER, from);
  while (at >= 0 && (jpeg[at + 1] === 0 || isRestart(jpeg[at + 1]))) {
    at = jpeg.indexOf(MARKER, at + 2);
  }
  return at < 0 ? jpeg.length : at;
}

function isRestart(marker: number): boolean {
  return marker >= 0xd0 && marker <= 0xd7;
}

/**
 * The same compressed pixels without any application segment, comment or
 * trailer. Undefined for a file that is irregular or needs those to be read.
 */
export function withoutMetadata(jpeg: Buffer): Buffer | undefined {
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (jpeg[at] === MARKER) {
    const marker = jpeg[at + 1];
    if (marker === END_OF_IMAGE) {
      return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    }
    if (marker === ADOBE || marker === MARKER || at + 4 > jpeg.length) {
      break;
    }
    const endOfHeader = at + 2 + jpeg.readUInt16BE(at + 2);
    const end =
      marker === START_OF_SCAN ? endOfScan(jpeg, endOfHeader) : endOfHeader;
    if (!isMetadata(marker)) {
      kept.push(jpeg.subarray(at, end));
    }
    at = end;
  }
  return undefined;
}
