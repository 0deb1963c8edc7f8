import type {Box} from '../../../contract';
import {chanceOf, PROBE_ROWS} from './probes';

/** A value for each patch of a square view, row by row. */
type Heat = number[];

/** A warm area, in shares of its view. */
export interface Spot {
  box: Box;
  heat: number;
}

/** Pixels that vary by this much are detail, and not a wall or a blur. */
const FULL_DETAIL = 20;
/** A spot reaches as far as this share of its peak. */
const EDGE = 0.6;
/** Two peaks within this many patches are one animal. */
const APART = 2;

const sideOf = (heat: unknown[]): number => Math.sqrt(heat.length);

function blurred(heat: Heat, sigma: number): Heat {
  const side = sideOf(heat);
  const reach = Math.ceil(3 * sigma);
  const kernel = Array.from({length: 2 * reach + 1}, (_, at) =>
    Math.exp(-(((at - reach) / sigma) ** 2) / 2),
  );
  const total = kernel.reduce((sum, weight) => sum + weight);
  // It transposes too, so a second pass does the columns.
  const alongRows = (values: Heat): Heat =>
    values.map((_, at) => {
      const [row, column] = [at % side, Math.floor(at / side)];
      let sum = 0;
      for (let step = -reach; step <= reach; step++) {
        const near = Math.min(Math.max(column + step, 0), side - 1);
        sum += kernel[step + reach] * values[row * side + near];
      }
      return sum / total;
    });
  return alongRows(alongRows(heat));
}

/**
 * From 0 to 1 for each patch. On a plain ground the model sees the animal in
 * every patch, so only those with detail may count.
 */
export function detailOf(pixels: Uint8Array, patchSide: number): Heat {
  const width = Math.sqrt(pixels.length / 3);
  const side = width / patchSide;
  const area = patchSide ** 2;
  return Array.from({length: side ** 2}, (_, patch) => {
    const corner =
      (Math.floor(patch / side) * width + (patch % side)) * patchSide;
    let deviations = 0;
    for (let channel = 0; channel < 3; channel++) {
      let [sum, squares] = [0, 0];
      for (let at = 0; at < area; at++) {
        const pixel =
          corner + Math.floor(at / patchSide) * width + (at % patchSide);
        const value = pixels[pixel * 3 + channel];
        sum += value;
        squares += value * value;
      }
      deviations += Math.sqrt(squares / area - (sum / area) ** 2);
    }
    return Math.min(1, deviations / 3 / FULL_DETAIL);
  });
}

function hottestFirst(heat: Heat): number[] {
  return [...heat.keys()].sort((a, b) => heat[b] - heat[a]);
}

function patchesApart(a: number, b: number, side: number): number {
  return Math.max(
    Math.abs((a % side) - (b % side)),
    Math.abs(Math.floor(a / side) - Math.floor(b / side)),
  );
}

/** The patches that join `peak` without falling under `edge`. */
function areaAround(peak: number, heat: Heat, edge: number): Set<number> {
  const side = sideOf(heat);
  const area = new Set([peak]);
  for (const at of area) {
    [at - 1, at + 1, at - side, at + side]
      .filter(next => heat[next] > edge && patchesApart(at, next, side) === 1)
      .forEach(next => area.add(next));
  }
  return area;
}

/** Centred on the heat, and as large as an even patch of the same spread. */
function boxOf(
  area: number[],
  weightOf: (at: number) => number,
  side: number,
): Box {
  const total = area.reduce((sum, at) => sum + weightOf(at), 0);
  const along = (place: (at: number) => number): [number, number] => {
    const middle =
      area.reduce((sum, at) => sum + weightOf(at) * place(at), 0) / total;
    const spread =
      area.reduce(
        (sum, at) => sum + weightOf(at) * (place(at) - middle) ** 2,
        0,
      ) / total;
    const length = Math.sqrt(12 * spread + 1);
    return [(middle + 0.5 - length / 2) / side, length / side];
  };
  const [x, width] = along(at => at % side);
  const [y, height] = along(at => Math.floor(at / side));
  return {x, y, width, height};
}

/** Where animals seem to be, the likeliest first. */
export function animalSpots(patches: Float32Array[], detail: Heat): Spot[] {
  const {animals, background} = PROBE_ROWS;
  const heat = blurred(
    patches.map(
      (patch, at) => chanceOf(patch, animals, background) * detail[at],
    ),
    0.9,
  );
  const spots: Spot[] = [];
  const taken = new Set<number>();
  for (const peak of hottestFirst(heat)) {
    if (heat[peak] > 0 && !taken.has(peak)) {
      const edge = EDGE * heat[peak];
      const area = [...areaAround(peak, heat, edge)];
      // Otherwise it is only the slope of a warmer spot.
      if (!area.some(at => taken.has(at))) {
        const box = boxOf(area, at => heat[at] - edge / 2, sideOf(heat));
        spots.push({box, heat: heat[peak]});
      }
      area.forEach(at => taken.add(at));
    }
  }
  return spots;
}

/**
 * Wide wings warm the whole map, and hide a small animal beside them. This
 * looks for patches that are more like one that can hurt than their surroundings.
 */
export function spotsBesideWings(
  patches: Float32Array[],
  detail: Heat,
): Spot[] {
  const contrasts = (rows: number[]): Heat[] =>
    rows.map(row => {
      const heat = patches.map(patch => patch[row]);
      const around = blurred(heat, 3);
      return blurred(heat, 0.7).map((value, at) => value - around[at]);
    });
  const [canHurt, wings, background] = [
    PROBE_ROWS.canHurt,
    PROBE_ROWS.wings,
    PROBE_ROWS.background,
  ].map(contrasts);
  const sharp = blurred(detail, 0.7);
  const heat = patches.map((_, at) => {
    const best = (maps: Heat[]): number =>
      Math.max(...maps.map(map => map[at]));
    const ground =
      background.reduce((sum, map) => sum + map[at], 0) / background.length;
    return (best(canHurt) - (best(wings) + ground) / 2) * sharp[at];
  });

  const side = sideOf(heat);
  const peaks: number[] = [];
  for (const at of hottestFirst(heat).filter(one => heat[one] > 0)) {
    if (peaks.every(peak => patchesApart(peak, at, side) > APART)) {
      peaks.push(at);
    }
  }
  return peaks.map(peak => {
    const near = [...heat.keys()].filter(
      at => patchesApart(peak, at, side) <= 1 && heat[at] > 0,
    );
    return {box: boxOf(near, at => heat[at], side), heat: heat[peak]};
  });
}
