/** A stretch of rows or columns, as fractions of the whole. */
export interface Span {
  start: number;
  end: number;
}

const FLAT_WITHIN = 6;
const LEAST_BAR_SHARE = 0.08;
const LEAST_PICTURE_SHARE = 0.2;

/** How much of each line has the grey `level`. */
function flatShares(
  pixels: Uint8Array,
  side: number,
  level: number,
  lines: 'rows' | 'columns',
): number[] {
  const [across, along] = lines === 'rows' ? [side * 3, 3] : [3, side * 3];
  return Array.from({length: side}, (_, line) => {
    let flat = 0;
    for (let step = 0, at = line * across; step < side; step++, at += along) {
      const gap = Math.max(
        Math.abs(pixels[at] - level),
        Math.abs(pixels[at + 1] - level),
        Math.abs(pixels[at + 2] - level),
      );
      flat += gap <= FLAT_WITHIN ? 1 : 0;
    }
    return flat / side;
  });
}

/** The longest run between blank lines, which passes over a clock or buttons. */
function longestRun(shares: number[]): [number, number] {
  let best: [number, number] = [0, 0];
  let start = 0;
  for (const [line, share] of [...shares, 1].entries()) {
    if (share > 0.98) {
      best = line - start > best[1] - best[0] ? [start, line] : best;
      start = line + 1;
    }
  }
  return best;
}

/**
 * Where the picture lies between the grey, black or white bars of a screenshot,
 * in a square of RGB pixels. Undefined when there are no bars.
 */
export function spanBetweenBars(
  pixels: Uint8Array,
  side: number,
  lines: 'rows' | 'columns',
): Span | undefined {
  const shares = flatShares(pixels, side, pixels[1], lines);
  const [first, last] = longestRun(shares);
  const share = (last - first) / side;
  // Resizing blurs the edge over a line or two.
  const [start, end] = [
    first > 0 ? first + 1 : 0,
    last - (last < side ? 1 : 0),
  ];
  // A picture begins all at once; an insect on white paper begins with a leg.
  const hasStraightEdges = shares[start + 1] < 0.4 && shares[end - 2] < 0.4;
  return hasStraightEdges &&
    share >= LEAST_PICTURE_SHARE &&
    share <= 1 - LEAST_BAR_SHARE
    ? {start: start / side, end: end / side}
    : undefined;
}
