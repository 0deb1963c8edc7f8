import {
  areaOf,
  type Box,
  contains,
  middleOf,
  placedIn,
  type Point,
  type Region,
} from '../../../contract';
import type {Team} from '../Team';
import type {Eyes, View} from '../Eyes';
import {Crops} from './Crops';
import {animalSpots, type Spot, spotsBesideWings} from './heatMaps';
import {isRefused, mayBeStinger, type Sighting, sightingOf} from './Sighting';

/** A second, closer crop is made when a warm spot takes less of the first. */
const RECROP_BELOW = 0.3;
const LEAST_HEAT_IN_CROP = 0.3;
/** Each further spot costs a pass, so it must be worth one. */
const MOST_SPOTS = 3;
const LEAST_HEAT = 0.06;
const LEAST_SHARE_OF_HOTTEST = 0.4;
const MOST_BESIDE_WINGS = 3;
const LEAST_CONTRAST = 0.022;
const CLEARLY = 0.9;
const WIDE_WINGED = ['Lepidoptera', 'Odonata'];

interface Look {
  view: View;
  sighting: Sighting;
}

/** Finds the animals in one photo, with the scout alone. */
export class Search {
  private readonly crops: Crops;
  private whole?: Promise<Look>;

  constructor(
    readonly eyes: Eyes,
    readonly team: Team,
    readonly region?: Region,
  ) {
    this.crops = new Crops(eyes.frame, eyes.size);
  }

  holdsInsect(sighting: Sighting): boolean {
    const {scouting, floor} = this.team;
    const {ofHint, ofCrop} = scouting.similarity;
    // Among several scraps of a plant, one will always resemble an insect a little.
    const ofStinger = 1 - sighting.noInsect >= CLEARLY ? floor : ofHint;
    const ofPart = mayBeStinger(sighting) ? ofStinger : ofCrop;
    const least =
      sighting.box === this.eyes.frame ? floor : Math.max(floor, ofPart);
    return (
      !isRefused(sighting, scouting.refuseAbove) &&
      sighting.bestSimilarity >= least
    );
  }

  isClearInsect({noInsect, bestSimilarity}: Sighting): boolean {
    return (
      1 - noInsect >= CLEARLY &&
      bestSimilarity >= this.team.scouting.similarity.ofClear
    );
  }

  /** The likeliest subject comes first. There is always one. */
  async everywhere(): Promise<Sighting[]> {
    const {view, sighting: whole} = await this.wholeFrame();
    const spots = this.spotsOf(view, whole.box);
    const worthALook = spots
      .slice(0, MOST_SPOTS)
      .filter(
        ({heat}) =>
          heat >= Math.max(LEAST_HEAT, LEAST_SHARE_OF_HOTTEST * spots[0].heat),
      );

    const found: Sighting[] = [];
    for (const {box} of worthALook) {
      if (found.length === 0 && this.crops.fillsFrame(box)) {
        found.push({...whole, outline: this.crops.clipped(box)});
      } else if (!found.some(({outline}) => contains(outline, middleOf(box)))) {
        found.push(await this.closeIn(this.crops.around(box)));
      }
    }
    const subject = this.subjectAmong([...found, whole]);
    const others = found.filter(one => one !== subject);
    const beside = this.hasWideWings(subject)
      ? await this.besideWings(view, others)
      : [];
    // Most crops beside wings show only the head or the legs that go with them.
    return [
      subject,
      ...others,
      ...beside.filter(one => !this.hasWideWings(one)),
    ];
  }

  /** The animal that someone points at. */
  async at(focus: Point): Promise<Sighting> {
    const {view, sighting: whole} = await this.wholeFrame();
    const near = await this.closeIn(this.crops.at(focus), focus);
    const spot = this.spotsOf(view, whole.box).find(({box}) =>
      contains(box, focus),
    );
    const isAnother =
      (this.holdsInsect(near)
        ? orderOf(near) !== orderOf(whole)
        : !!near.lookedLike) && this.hasWideWings(whole);
    if (!spot || isAnother) {
      return near;
    }
    if (this.crops.fillsFrame(spot.box)) {
      return {...whole, outline: this.crops.clipped(spot.box)};
    }
    const crop = this.crops.around(spot.box);
    const isLarger = crop.width > 1.5 * this.crops.at(focus).width;
    return isLarger ? (await this.look(crop)).sighting : near;
  }

  /** An insect, but beside a clear spider only a clear one: a leg can pass for a stick insect. */
  private subjectAmong(sightings: Sighting[]): Sighting {
    const spider = sightings.find(
      ({hurtingNonInsect}) => hurtingNonInsect >= CLEARLY,
    );
    return (
      sightings.find(
        one => this.holdsInsect(one) && (!spider || this.isClearInsect(one)),
      ) ??
      spider ??
      sightings.find(
        ({noInsect, hurtingNonInsect}) => hurtingNonInsect > noInsect / 2,
      ) ??
      sightings[0]
    );
  }

  private wholeFrame(): Promise<Look> {
    return (this.whole ??= this.look(this.eyes.frame));
  }

  private async look(box: Box): Promise<Look> {
    const {scout, judge, scouting} = this.team;
    const view = await this.eyes.look(scout.recogniser, box);
    const glance = {...view, seen: scout.evidence.seen(view.similarities)};
    return {
      view,
      sighting: sightingOf(box, glance, judge, scouting, this.region),
    };
  }

  /** Looks at a crop, and closer still if the animal is small even there. */
  private async closeIn(crop: Box, focus?: Point): Promise<Sighting> {
    const {view, sighting} = await this.look(crop);
    const [spot] = this.spotsOf(view, crop);
    if (!spot || spot.heat < LEAST_HEAT_IN_CROP) {
      return sighting;
    }
    const closer = this.crops.around(spot.box);
    const isWorthIt = areaOf(closer) < RECROP_BELOW * areaOf(crop);
    return isWorthIt && (!focus || contains(closer, focus))
      ? (await this.look(closer)).sighting
      : sighting;
  }

  private async besideWings(
    {patches, detail}: View,
    known: Sighting[],
  ): Promise<Sighting[]> {
    const looks = spotsBesideWings(patches, detail)
      .slice(0, MOST_BESIDE_WINGS)
      .filter(({heat}) => heat >= LEAST_CONTRAST)
      .map(({box}) => middleOf(placedIn(this.eyes.frame, box)))
      .filter(point => !known.some(({outline}) => contains(outline, point)))
      .map(point => this.look(this.crops.at(point)));
    return (await Promise.all(looks)).map(({sighting}) => sighting);
  }

  private hasWideWings(sighting: Sighting): boolean {
    return (
      this.holdsInsect(sighting) &&
      sighting.assessment.isPlainlyAdult &&
      WIDE_WINGED.includes(orderOf(sighting))
    );
  }

  private spotsOf({patches, detail}: View, of: Box): Spot[] {
    return animalSpots(patches, detail).map(({box, heat}) => ({
      heat,
      box: placedIn(of, box),
    }));
  }
}

export function orderOf({assessment}: Sighting): string {
  return assessment.ranking.named.species.order.scientificName;
}
