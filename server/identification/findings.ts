import {
  type Box,
  contains,
  type LookedLike,
  middleOf,
  type Point,
  type Region,
} from '../../contract';
import {canHurt, gravest, type Warning} from './danger';
import type {Eyes} from './Eyes';
import type {Assessment, Looks} from './Judge';
import {orderOf, Search} from './scout/Search';
import type {Sighting} from './scout/Sighting';
import type {Team} from './Team';
import {ownWarning, warningOf} from './warning';

export interface Animal {
  outline: Box;
  scientificName: string;
  warning: Warning;
}

export interface NamedInsect extends Animal {
  looks: Looks;
  assessment: Assessment;
}

export interface Findings {
  /** What the scout made of the likeliest subject, or of the one pointed at. */
  subject: Sighting;
  /** Absent when that is no insect. */
  named?: NamedInsect;
  /** The subject too, where it is no insect but can hurt. */
  others: Animal[];
}

export interface Hints {
  region?: Region;
  focus?: Point;
}

// A second animal raises the warning of a photo that is not about it, and a
// scrap of leaf or leg resembles many things, so it needs more evidence.
const BYSTANDER_IS_ANIMAL_FROM = 0.7;
const BYSTANDER_CAN_HURT_FROM = 0.3;
const BYSTANDER_WORTH_NAMING_FROM = 0.05;
/** A refused subject keeps its warning from this chance of an insect that can hurt. */
const REFUSED_CAN_HURT_FROM = 0.1;

const NON_INSECTS: Record<
  LookedLike,
  Pick<Animal, 'scientificName'> & Pick<Warning, 'level'>
> = {
  'spider-or-tick': {scientificName: 'Arachnida', level: 'caution'},
  scorpion: {scientificName: 'Scorpiones', level: 'dangerous'},
  'centipede-or-millipede': {scientificName: 'Myriapoda', level: 'caution'},
};

function nonInsect({outline}: Sighting, lookedLike: LookedLike): Animal {
  const {scientificName, level} = NON_INSECTS[lookedLike];
  return {outline, scientificName, warning: {level, lookedLike}};
}

function insect(
  {outline}: Sighting,
  assessment: Assessment,
  warning: Warning,
): Animal {
  return {
    outline,
    warning,
    scientificName: assessment.ranking.named.species.scientificName,
  };
}

async function name(
  sighting: Sighting,
  {eyes, team, region}: Search,
): Promise<NamedInsect> {
  const {namer, naming, scouting, judge} = team;
  const view = namer && (await eyes.look(namer.recogniser, sighting.box));
  const looks = {
    scout: sighting.seen,
    namer: view && namer.evidence.seen(view.similarities),
  };
  const alone = sighting.assessment;
  const assessment = namer
    ? judge.assess(looks, naming.weights, {
        isPlainlyAdult: alone.isPlainlyAdult,
        region,
      })
    : alone;
  const warning = gravest([
    warningOf(assessment, naming.warnAbove),
    ...(naming.isMeasured ? [] : [warningOf(alone, scouting.naming.warnAbove)]),
  ]);
  return {...insect(sighting, assessment, warning), looks, assessment};
}

function refusedSubject(sighting: Sighting, {scouting}: Team): Animal[] {
  const {lookedLike, noInsect, bestSimilarity, assessment} = sighting;
  if (lookedLike) {
    return [nonInsect(sighting, lookedLike)];
  }
  const chance = (1 - noInsect) * assessment.risks.weighted.canHurt.chance;
  return chance >= REFUSED_CAN_HURT_FROM &&
    bestSimilarity >= scouting.similarity.ofHint
    ? [
        insect(
          sighting,
          assessment,
          warningOf(assessment, scouting.naming.warnAbove),
        ),
      ]
    : [];
}

/** A dangerous species counts in full, however seldom it is photographed. */
function chanceOfHurt({risks}: Assessment): number {
  return risks.weighted.canHurt.chance + risks.unweighted.dangerous.chance;
}

/** Another animal in the photo, if there clearly is one. */
async function bystander(
  sighting: Sighting,
  subject: Sighting,
  search: Search,
): Promise<Animal | undefined> {
  const {lookedLike, noInsect, hurtingNonInsect, bestSimilarity, assessment} =
    sighting;
  if (lookedLike && hurtingNonInsect >= BYSTANDER_IS_ANIMAL_FROM) {
    return nonInsect(sighting, lookedLike);
  }
  const isAnimal =
    1 - noInsect + hurtingNonInsect >= BYSTANDER_IS_ANIMAL_FROM &&
    bestSimilarity >= search.team.scouting.similarity.ofCrop;
  // One of the subject's own order may be only its head or its tail.
  const isClear =
    search.isClearInsect(sighting) && orderOf(sighting) !== orderOf(subject);
  if (!isAnimal || chanceOfHurt(assessment) < BYSTANDER_WORTH_NAMING_FROM) {
    return isClear
      ? insect(sighting, assessment, ownWarning(assessment))
      : undefined;
  }
  const named = await name(sighting, search);
  const least = isClear ? BYSTANDER_WORTH_NAMING_FROM : BYSTANDER_CAN_HURT_FROM;
  if (chanceOfHurt(named.assessment) < least) {
    return undefined;
  }
  // A wasp is pointed out as a wasp, not as the hornet that it faintly resembles.
  const own = ownWarning(named.assessment);
  return canHurt(own.level) ? {...named, warning: own} : named;
}

function isSameAnimal(a: Box, b: Box): boolean {
  return contains(a, middleOf(b)) && contains(b, middleOf(a));
}

async function findingsOf(
  [subject, ...rest]: Sighting[],
  search: Search,
): Promise<Findings> {
  const others: Animal[] = [];
  for (const sighting of rest) {
    const isKnown = others.some(
      ({outline, warning}) =>
        canHurt(warning.level) && contains(outline, middleOf(sighting.outline)),
    );
    const other = !isKnown && (await bystander(sighting, subject, search));
    others.push(...(other ? [other] : []));
  }
  return search.holdsInsect(subject)
    ? {subject, others, named: await name(subject, search)}
    : {subject, others: [...refusedSubject(subject, search.team), ...others]};
}

/** Finds the animals in a photo, names one, and weighs the danger of each. */
export async function examine(
  eyes: Eyes,
  team: Team,
  {region, focus}: Hints = {},
): Promise<Findings> {
  const search = new Search(eyes, team, region);
  const unaided = await findingsOf(await search.everywhere(), search);
  const pointedAt = focus && (await search.at(focus));
  if (!pointedAt || pointedAt.box === unaided.subject.box) {
    return unaided;
  }

  // Pointing takes no warning away, so all that was found without it still counts.
  const {named, others} = await findingsOf([pointedAt], search);
  const earlier = [
    ...(unaided.named ? [unaided.named] : []),
    ...unaided.others,
  ];
  const same = earlier.filter(
    ({outline}) => named && isSameAnimal(outline, named.outline),
  );
  const kept = same
    .map(({warning}) => warning)
    .filter(({level}) => canHurt(level));
  return {
    subject: pointedAt,
    named: named && {...named, warning: gravest([named.warning, ...kept])},
    others: [...others, ...earlier.filter(one => !same.includes(one))],
  };
}
