import type {LookedLike, Region} from '../../contract';
import {dangerLevelOf} from '../catalogue';
import type {Calibration} from './calibration';
import {gravest, Hazards, type Risk, type Warning} from './danger';
import {Evidence, scores, softmax} from './Evidence';
import type {Labels} from './labels';
import {Ranker, type Ranking} from './ranking';
import {presenceIn} from './regions';

/** What the photo shows, before any threshold is applied. */
export interface Assessment {
  noInsect: number;
  lookedLike: LookedLike | null;
  /** The highest cosine with any insect's name. */
  bestSimilarity: number;
  ranking: Ranking;
  /** As it would be without a place, which must never lower a warning. */
  placeless: Ranking;
  risks: Risk[];
  /** That it is at caution or above, if it is an insect. */
  stingerChance: number;
}

/** With less than this for the named order, we have no real idea. */
const NO_IDEA_BELOW = 0.5;
/** An animal that can hurt is mentioned from this share of the non-insects. */
const MENTION_FROM = 0.25;

/** A likely stinger is refused only on this much evidence, for it loses its warning. */
const REFUSE_STINGER_ABOVE = 0.75;
/** A flower in view says little against an insect that sits on it. */
const REFUSE_AS_HARMLESS_ABOVE = 0.3;

export function isRefused(
  {noInsect, lookedLike, stingerChance}: Assessment,
  {refuseAbove}: Calibration,
): boolean {
  return (
    noInsect >
    Math.max(
      refuseAbove,
      lookedLike ? 0 : REFUSE_AS_HARMLESS_ABOVE,
      stingerChance > 0.5 ? REFUSE_STINGER_ABOVE : 0,
    )
  );
}

export function warningOf(
  {ranking, placeless, risks}: Assessment,
  {warnAbove}: Calibration,
): Warning {
  const named = [ranking, placeless].map(({named: {species}}) => ({
    level: dangerLevelOf(species),
    because: species,
  }));
  const hasIdea = placeless.groups.order >= NO_IDEA_BELOW;
  return gravest([
    ...named,
    ...risks.filter(({chance}) => chance > warnAbove),
    {level: hasIdea ? 'harmless' : 'caution'},
  ]);
}

/** Weighs a photo's similarities. It is pure, so a benchmark can refit it. */
export class Judge {
  readonly evidence: Evidence;
  private readonly ranker: Ranker;
  private readonly hazards: Hazards;
  private readonly logPresence = new Map<Region, number[]>();

  constructor(readonly labels: Labels) {
    this.evidence = new Evidence(labels);
    this.ranker = new Ranker(labels.insects);
    this.hazards = new Hazards(labels.insects);
  }

  assess(
    similarities: Float32Array,
    {weights, refusalWeights, warningSharpness}: Calibration,
    region?: Region,
  ): Assessment {
    const {ranker, hazards} = this;
    const {insects} = this.labels;
    const columns = this.evidence.columns(similarities);
    const ofInsects = scores(columns, weights).subarray(0, insects.length);
    const chances = softmax(ofInsects);
    const here = region && softmax(this.inRegion(ofInsects, region));
    // Rare species must not be weighted away when they can hurt.
    const unweighted = softmax(
      scores(columns, {
        ...weights,
        popularity: 0,
        fame: 0,
        extended: 0,
      }).subarray(0, insects.length),
      warningSharpness,
    );
    const placeless = ranker.rank(chances);
    const risks = hazards.risks(chances);
    return {
      ...this.nonInsects(
        softmax(scores(columns, refusalWeights)).subarray(insects.length),
      ),
      bestSimilarity: columns.name
        .subarray(0, insects.length)
        .reduce((best, value) => (value > best ? value : best), -1),
      placeless,
      ranking: here ? ranker.rank(here) : placeless,
      risks: [
        ...(here ? hazards.risks(here) : []),
        ...risks,
        ...hazards.risks(unweighted),
      ],
      stingerChance: risks.find(({level}) => level === 'caution')?.chance ?? 0,
    };
  }

  private inRegion(logits: Float64Array, region: Region): Float64Array {
    const logPresence =
      this.logPresence.get(region) ??
      this.labels.insects.map(({species}) =>
        Math.log(presenceIn(region, species)),
      );
    this.logPresence.set(region, logPresence);
    return logits.map((logit, at) => logit + logPresence[at]);
  }

  private nonInsects(
    chances: Float64Array,
  ): Pick<Assessment, 'noInsect' | 'lookedLike'> {
    const sums = new Map<LookedLike | null, number>();
    this.labels.others.forEach(({lookedLike}, at) =>
      sums.set(lookedLike, (sums.get(lookedLike) ?? 0) + chances[at]),
    );
    const noInsect = [...sums.values()].reduce((sum, part) => sum + part);
    sums.delete(null);
    const [[likeliest, chance]] = [...sums].sort((a, b) => b[1] - a[1]);
    return {
      noInsect: Math.min(noInsect, 1),
      lookedLike: chance > MENTION_FROM * noInsect ? likeliest : null,
    };
  }
}
