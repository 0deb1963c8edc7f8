import type {LookedLike, Region} from '../../contract';
import {Hazards, type Risks} from './danger';
import type {Labels} from './labels';
import {priorsOf} from './priors';
import {Ranker, type Ranking} from './ranking';
import {presenceIn} from './regions';
import {
  type Columns,
  normalised,
  type Priors,
  type Seen,
  scores,
  softmax,
  type Weights,
} from './scores';

export type Looks = Omit<Columns, 'priors'>;

/** Whether it is an insect at all, before any threshold is applied. */
export interface Doubt {
  noInsect: number;
  lookedLike: LookedLike | null;
  /** The part of `noInsect` that is of animals that can hurt. */
  hurtingNonInsect: number;
  /** The highest cosine with any insect's name. */
  bestSimilarity: number;
}

/** Which insect it is, if it is one. */
export interface Assessment {
  ranking: Ranking;
  isPlainlyAdult: boolean;
  risks: {
    weighted: Risks;
    /** With the priors, but without the region. */
    anywhere: Risks;
    /** With neither: what is seldom photographed, or out of place, still hurts. */
    unweighted: Risks;
    /** By the look of whole families, which also covers species that we lack. */
    ofKinds: Risks;
  };
}

/** An animal that can hurt is mentioned from this share of the non-insects. */
const MENTION_FROM = 0.25;
const FAMILY_SHARPNESS = 150;

/** Weighs what the models saw. It is pure, so a benchmark can refit it. */
export class Judge {
  readonly priors: Priors;
  private readonly ranker: Ranker;
  private readonly hazards: Record<'ofAdults' | 'atWorst', Hazards>;
  /** Logarithms. A family counts by the root of its size, shared among its adults. */
  private readonly shareOfFamily: Float64Array;
  private readonly presence = new Map<Region, number[]>();

  constructor(readonly labels: Labels) {
    const {insects} = labels;
    this.priors = priorsOf(labels);
    this.shareOfFamily = Float64Array.from(insects, ({species, larvaOf}) =>
      larvaOf ? -Infinity : -Math.log(species.family.members.length) / 2,
    );
    this.ranker = new Ranker(insects);
    this.hazards = {
      ofAdults: new Hazards(insects, 'dangerOfAdult'),
      atWorst: new Hazards(insects, 'danger'),
    };
  }

  doubt({scout}: Looks, weights: Weights): Doubt {
    const {insects, others} = this.labels;
    const chances = softmax(
      scores({scout, priors: this.priors}, weights, scout.name.length),
    ).subarray(insects.length);
    const sums = new Map<LookedLike | null, number>();
    others.forEach(({lookedLike}, at) =>
      sums.set(lookedLike, (sums.get(lookedLike) ?? 0) + chances[at]),
    );
    const noInsect = [...sums.values()].reduce((sum, part) => sum + part);
    sums.delete(null);
    const [[likeliest, chance]] = [...sums].sort((a, b) => b[1] - a[1]);
    return {
      noInsect: Math.min(noInsect, 1),
      hurtingNonInsect: Math.min(
        [...sums.values()].reduce((sum, part) => sum + part),
        1,
      ),
      lookedLike: chance > MENTION_FROM * noInsect ? likeliest : null,
      bestSimilarity: scout.name
        .subarray(0, insects.length)
        .reduce((best, value) => (value > best ? value : best), -1),
    };
  }

  assess(
    looks: Looks,
    weights: Weights,
    {isPlainlyAdult, region}: {isPlainlyAdult: boolean; region?: Region},
  ): Assessment {
    const chancesWith = (priors: Weights['priors']): Float64Array =>
      softmax(
        scores(
          {...looks, priors: this.priors},
          {...weights, priors},
          this.labels.insects.length,
        ),
      );
    const anywhere = chancesWith(weights.priors);
    const here = region ? this.inRegion(anywhere, region) : anywhere;
    const hazards = this.hazards[isPlainlyAdult ? 'ofAdults' : 'atWorst'];
    return {
      isPlainlyAdult,
      ranking: this.ranker.rank(here),
      risks: {
        weighted: hazards.risks(here),
        anywhere: hazards.risks(anywhere),
        unweighted: hazards.risks(chancesWith({larva: weights.priors?.larva})),
        ofKinds: hazards.risks(this.byFamily(looks.scout)),
      },
    };
  }

  private byFamily({name, family}: Seen): Float64Array {
    return softmax(
      this.shareOfFamily.map(
        (share, at) => FAMILY_SHARPNESS * (name[at] + family[at]) + share,
      ),
    );
  }

  private inRegion(chances: Float64Array, region: Region): Float64Array {
    const presence =
      this.presence.get(region) ??
      this.labels.insects.map(({species}) => presenceIn(region, species));
    this.presence.set(region, presence);
    return normalised(chances.map((chance, at) => chance * presence[at]));
  }
}
