import type {Box, Point, Region} from '../../../contract';
import type {Team} from '../Team';
import type {Eyes, View} from '../Eyes';
import {
  areaOf,
  contains,
  inPixels,
  middleOf,
  placedIn,
  squareAt,
} from './boxes';
import {animalSpots, type Spot, spotsBesideWings} from './heatMaps';
import {isRefused, mayBeStinger, type Sighting, sightingOf} from './Sighting';

/** A crop's side, over the longer side of its spot. */
const MARGIN = 1.15;
/** An animal whose crop would take this much of a view is seen well already. */
const FILLS_FROM = 0.25;
/** A second, closer crop is made when a warm spot takes less of the first. */
const RECROP_BELOW = 0.3;
const LEAST_HEAT_IN_CROP = 0.3;
/** Of the frame's shorter side: the crop where only a point is known. */
const POINT_CROP = 0.3;
/** A smaller crop than this many pixels is only a blur. */
const SMALLEST_CROP = 150;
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
  private whole?: Promise<Look>;

  constructor(
    private readonly eyes: Eyes,
    private readonly team: Team,
    private readonly region?: Region,
  ) {}

  holdsInsect(sighting: Sighting): boolean {
    const {scouting, floor} = this.team;
    const {ofHint, ofCrop} = scouting.similarity;
    // Among several scraps of a plant, one will always resemble an insect a little.
    const ofPart = mayBeStinger(sighting) ? ofHint : ofCrop;
    const least =
      sighting.box === this.eyes.frame ? floor : Math.max(floor, ofPart);
    return (
      !isRefused(sighting, scouting.refuseAbove) &&
      sighting.bestSimilarity >= least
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
      if (found.length === 0 && this.fills(box)) {
        found.push({...whole, outline: this.within(box)});
      } else if (!found.some(({outline}) => contains(outline, middleOf(box)))) {
        found.push(await this.closeIn(this.cropOf(box)));
      }
    }
    const subject = this.subjectAmong([...found, whole]);
    const others =
      subject === whole ? [] : found.filter(one => one !== subject);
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
    const near = await this.closeIn(this.cropAt(focus), focus);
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
    if (this.fills(spot.box)) {
      return {...whole, outline: this.within(spot.box)};
    }
    const crop = this.cropOf(spot.box);
    const isLarger = crop.width > 1.5 * this.cropAt(focus).width;
    return isLarger ? (await this.look(crop)).sighting : near;
  }

  /** An insect, but beside a clear spider only a clear one: a leg can pass for a stick insect. */
  private subjectAmong(sightings: Sighting[]): Sighting {
    const {similarity} = this.team.scouting;
    const spider = sightings.find(
      ({hurtingNonInsect}) => hurtingNonInsect >= CLEARLY,
    );
    const isClear = ({noInsect, bestSimilarity}: Sighting): boolean =>
      1 - noInsect >= CLEARLY && bestSimilarity >= similarity.ofClear;
    return (
      sightings.find(
        one => this.holdsInsect(one) && (!spider || isClear(one)),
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
    const closer = this.cropOf(spot.box);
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
      .map(point => this.look(this.cropAt(point)));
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

  private fills(spot: Box): boolean {
    return areaOf(this.cropOf(spot)) >= FILLS_FROM * areaOf(this.eyes.frame);
  }

  private within(spot: Box): Box {
    const {frame} = this.eyes;
    const [x, y] = [Math.max(spot.x, frame.x), Math.max(spot.y, frame.y)];
    return {
      x,
      y,
      width: Math.min(spot.x + spot.width, frame.x + frame.width) - x,
      height: Math.min(spot.y + spot.height, frame.y + frame.height) - y,
    };
  }

  private cropOf(spot: Box): Box {
    const {width, height} = inPixels(spot, this.eyes.size);
    return this.square(middleOf(spot), MARGIN * Math.max(width, height));
  }

  private cropAt(point: Point): Box {
    const {width, height} = inPixels(this.eyes.frame, this.eyes.size);
    return this.square(point, POINT_CROP * Math.min(width, height));
  }

  private square(middle: Point, side: number): Box {
    const {frame, size} = this.eyes;
    return squareAt(middle, Math.max(side, SMALLEST_CROP), frame, size);
  }
}

function orderOf({assessment}: Sighting): string {
  return assessment.ranking.named.species.order.scientificName;
}
