import type {Box, Region} from '../../../contract';
import type {Scouting} from '../calibration';
import type {Assessment, Doubt, Judge} from '../Judge';
import type {Seen} from '../scores';
import {chanceOf, PROBE_ROWS} from './probes';

/** What the scout alone makes of one part of a photo. */
export interface Sighting extends Doubt {
  /** The part that was looked at. */
  box: Box;
  /** Where in the photo the animal is. */
  outline: Box;
  looksAdult: boolean;
  seen: Seen;
  assessment: Assessment;
}

/** What a model saw in one part of a photo. */
export interface Glance {
  similarities: Float32Array;
  seen: Seen;
}

export function sightingOf(
  box: Box,
  {similarities, seen}: Glance,
  judge: Judge,
  {weights, naming, plainlyAdultAbove}: Scouting,
  region?: Region,
): Sighting {
  const adultChance = chanceOf(
    similarities,
    PROBE_ROWS.adult,
    PROBE_ROWS.young,
  );
  return {
    box,
    outline: box,
    looksAdult: adultChance > 0.5,
    seen,
    ...judge.doubt({scout: seen}, weights),
    assessment: judge.assess({scout: seen}, naming.weights, {
      isPlainlyAdult: adultChance > plainlyAdultAbove,
      region,
    }),
  };
}

export function mayBeStinger({
  assessment,
}: Pick<Sighting, 'assessment'>): boolean {
  return assessment.risks.anywhere.canHurt.chance > 0.5;
}

/**
 * A plant or a thing needs more evidence than a spider: insects sit on flowers,
 * and a spider is warned of anyway. A likely stinger needs more than other insects.
 */
export function isRefused(
  {
    noInsect,
    lookedLike,
    assessment,
  }: Pick<Sighting, 'noInsect' | 'lookedLike' | 'assessment'>,
  refuseAbove: Scouting['refuseAbove'],
): boolean {
  const {spider, harmless, stinger} = refuseAbove;
  const [ofOthers, ofStingers] = lookedLike
    ? [spider, harmless]
    : [harmless, stinger];
  return (
    noInsect > Math.max(ofOthers, mayBeStinger({assessment}) ? ofStingers : 0)
  );
}
