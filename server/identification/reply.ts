import {
  type Box,
  type Candidate,
  type DangerCause,
  type DangerReason,
  type IdentifyReply,
  type InsectReply,
  isWorse,
  type Language,
  type Subject,
} from '../../contract';
import {
  adultDangerNoteOf,
  dangerNoteOf,
  profileOf,
  warningPhraseOf,
} from '../catalogue';
import {calibrated, type Curve, type Naming} from './calibration';
import {canHurt, gravest, type Warning} from './danger';
import type {Animal, Findings, NamedInsect} from './findings';
import type {Assessment} from './Judge';
import type {Match, Ranking} from './ranking';
import {ownWarning} from './warning';

const SURE_FROM = 0.8;

type Raised = Warning & Pick<DangerCause, 'kind'>;

function rounded(chance: number): number {
  return Math.round(chance * 1000) / 1000;
}

function roundedBox({x, y, width, height}: Box): Box {
  const [left, top] = [rounded(x), rounded(y)];
  return {
    x: left,
    y: top,
    width: rounded(rounded(x + width) - left),
    height: rounded(rounded(y + height) - top),
  };
}

function subjectsOf({subject, named, others}: Findings): Subject[] {
  const animals: Animal[] = [...(named ? [named] : []), ...others];
  // A close-up of one animal needs no mark, so its box is the whole frame.
  const isAlone =
    animals.length === 1 && animals[0].outline === subject.outline;
  return animals.map(animal => ({
    box: roundedBox(isAlone ? subject.box : animal.outline),
    named: animal === named,
    scientificName: animal.scientificName,
    dangerLevel: animal.warning.level,
  }));
}

function highestRisk(risks: Assessment['risks']): number {
  const {weighted, anywhere, ofKinds, unweighted} = risks;
  return Math.max(
    ...[weighted, anywhere, ofKinds].map(({canHurt: {chance}}) => chance),
    unweighted.dangerous.chance,
  );
}

function sureGroupOf(
  {named, groups}: Ranking,
  curve: Curve,
  language: Language,
): InsectReply['sureGroup'] {
  for (const rank of ['genus', 'family', 'order'] as const) {
    const group = named.species[rank];
    const confidence = rounded(calibrated(groups[rank], curve));
    const phrase = confidence >= SURE_FROM && group.entry?.phrase?.[language];
    if (phrase) {
      const {scientificName} = group;
      return {
        rank,
        scientificName,
        phrase,
        confidence,
        profile: profileOf(group, language),
      };
    }
  }
  return null;
}

function reasonOf(
  {because, isPlainlyAdult}: Warning,
  language: Language,
): DangerReason | null {
  const noteOf = isPlainlyAdult ? adultDangerNoteOf : dangerNoteOf;
  const note = because && noteOf(because)?.[language];
  return note ? {phrase: warningPhraseOf(because, language), note} : null;
}

function causeOf({
  kind,
  because,
  isPlainlyAdult = false,
  lookedLike,
}: Raised): DangerCause | null {
  const taxon = because && {
    scientificName: because.scientificName,
    family: because.family.scientificName,
    order: because.order.scientificName,
  };
  return taxon || lookedLike
    ? {
        kind,
        isPlainlyAdult,
        taxon: taxon ?? null,
        lookedLike: lookedLike ?? null,
      }
    : null;
}

function refusal(findings: Findings, language: Language): IdentifyReply {
  const {subject, others} = findings;
  const worst = gravest<Raised>([
    {level: 'mild', kind: 'lookAlike'},
    ...others.map(({outline, warning}): Raised => ({
      ...warning,
      kind: outline === subject.outline ? 'lookAlike' : 'neighbour',
    })),
  ]);
  return {
    isInsect: false,
    // Under the floor it is refused whatever the chances say.
    confidence: rounded(Math.max(subject.noInsect, 0.5)),
    lookedLike:
      others.find(({warning}) => warning.lookedLike)?.warning.lookedLike ??
      null,
    subjects: subjectsOf(findings),
    ...(canHurt(worst.level) && {
      worstDangerLevel: worst.level,
      worstDangerReason: reasonOf(worst, language),
      worstDangerCause: causeOf(worst),
    }),
  };
}

function identification(
  named: NamedInsect,
  findings: Findings,
  {speciesCurve, groupCurve}: Naming,
  language: Language,
): InsectReply {
  const {subject, others} = findings;
  const {ranking, risks} = named.assessment;
  const sureGroup = sureGroupOf(ranking, groupCurve, language);
  const candidate = ({species, chance}: Match): Candidate => ({
    ...profileOf(species, language),
    confidence: rounded(calibrated(chance, speciesCurve)),
  });
  const best = candidate(ranking.named);
  const own = ownWarning(named.assessment);
  const worst = gravest<Raised>([
    {...named.warning, kind: 'lookAlike'},
    // A neighbour that is only mild is nothing to warn of.
    ...others
      .filter(({warning}) => canHurt(warning.level))
      .map(({warning}): Raised => ({...warning, kind: 'neighbour'})),
  ]);
  const isRaised = isWorse(worst.level, own.level);
  return {
    isInsect: true,
    ...best,
    familyConfidence: Math.max(
      best.confidence,
      rounded(calibrated(ranking.groups.family, groupCurve)),
    ),
    alternatives: ranking.alternatives.map(candidate),
    worstDangerLevel: worst.level,
    worstDangerReason: isRaised ? reasonOf(worst, language) : null,
    worstDangerCause: isRaised ? causeOf(worst) : null,
    sureGroup,
    lifeStage: subject.looksAdult ? 'adult' : 'larva',
    isPlainlyAdult: own.isPlainlyAdult,
    cannotHurtChance: rounded(
      // With no group that we are sure of, no figure is good enough to invite a touch.
      Math.min(
        sureGroup ? 1 : SURE_FROM,
        (1 - subject.hurtingNonInsect) * (1 - highestRisk(risks)),
      ),
    ),
    subjects: subjectsOf(findings),
  };
}

export function replyTo(
  findings: Findings,
  naming: Naming,
  language: Language,
): IdentifyReply {
  return findings.named
    ? identification(findings.named, findings, naming, language)
    : refusal(findings, language);
}
