import {
  dangerAtStage,
  type IdentifyReply,
  type InsectReply,
  isWorse,
  type Profile,
  SAFE_TO_TOUCH_FROM,
} from '../../contract';
import {holds, isSameTaxon} from './names';
import type {Observation, WaitingObservation, Warning} from './records';

const NO_WARNING: Warning = {level: 'harmless', reason: null, cause: null};

export function canHurt({level}: Pick<Warning, 'level'>): boolean {
  return isWorse(level, 'mild');
}

/** The first of those that share the worst level. */
export function gravestOf(
  first: Warning,
  ...others: (Warning | undefined)[]
): Warning {
  return others.reduce<Warning>(
    (worst, next) => (next && isWorse(next.level, worst.level) ? next : worst),
    first,
  );
}

/** Names the species as its cause, for when the photo gets another name. */
export function warningOfSpecies(
  profile: Profile,
  isPlainlyAdult = false,
): Warning {
  const {scientificName, family, order, phrase, commonName} = profile;
  const {dangerLevel, dangerNote} = dangerAtStage(profile, isPlainlyAdult);
  return {
    level: dangerLevel,
    reason: dangerNote
      ? {phrase: phrase ?? commonName, note: dangerNote}
      : null,
    cause: {
      kind: 'lookAlike',
      taxon: {scientificName, family, order},
      isPlainlyAdult,
      lookedLike: null,
    },
  };
}

export function warningOfReply(reply: IdentifyReply): Warning {
  const stated: Warning = {
    level: reply.worstDangerLevel ?? 'harmless',
    reason: reply.worstDangerReason ?? null,
    cause: reply.worstDangerCause ?? null,
  };
  if (reply.isInsect) {
    return gravestOf(warningOfSpecies(reply, reply.isPlainlyAdult), stated);
  }
  const {lookedLike} = reply;
  const ofOtherAnimal: Warning = {
    level: 'caution',
    reason: null,
    cause: {kind: 'lookAlike', taxon: null, isPlainlyAdult: false, lookedLike},
  };
  return lookedLike ? gravestOf(ofOtherAnimal, stated) : stated;
}

/** What no later answer or choice may take away. */
export function lasting(warning: Warning): Warning | undefined {
  return canHurt(warning) ? warning : undefined;
}

export function asNeighbour(warning: Warning): Warning {
  const {cause} = warning;
  return {...warning, cause: cause && {...cause, kind: 'neighbour'}};
}

/** The answer's warning covers the members that the photo could show. */
function onlyWidens(choice: Profile, reply: InsectReply): boolean {
  const {sureGroup} = reply;
  return (
    holds(choice, reply) || (!!sureGroup && isSameTaxon(choice, sureGroup))
  );
}

/** What Result leads with: the gravest that this photo has been given. */
export function warningOfPhoto({
  reply,
  choice,
  gravest,
}: WaitingObservation): Warning {
  if (!reply) {
    return NO_WARNING;
  }
  const answered = warningOfReply(reply);
  return choice && reply.isInsect && !onlyWidens(choice, reply)
    ? gravestOf(
        warningOfSpecies(choice, reply.isPlainlyAdult),
        lasting(answered),
        gravest,
      )
    : gravestOf(answered, gravest);
}

/** Whether a photo's warning says what the level of its name does not. */
export function isOwnWarning(
  warning: Warning,
  named: Profile,
  isPlainlyAdult?: boolean,
): boolean {
  const {dangerLevel} = dangerAtStage(named, isPlainlyAdult);
  return named.rank && warning.level !== dangerLevel
    ? warning.level !== 'harmless'
    : isWorse(warning.level, dangerLevel);
}

type SavedWarning = Pick<
  Observation,
  'worstDangerLevel' | 'worstDangerReason' | 'worstDangerCause'
>;

/** The species' own level needs no cause, which keeps most records small. */
export function toSaved(warning: Warning, own: Warning): SavedWarning {
  const {reason, cause} =
    warning.level === own.level || warning.level === 'harmless'
      ? NO_WARNING
      : warning;
  return {
    worstDangerLevel: warning.level,
    worstDangerReason: reason,
    worstDangerCause: cause,
  };
}

/**
 * A photo keeps its warning, unless the catalogue has since raised its species.
 * A group's worst member says nothing about one photo.
 */
export function savedWarning(
  species: Profile,
  observation: Observation,
): Warning {
  const own = warningOfSpecies(species, observation.isPlainlyAdult);
  const stored = {
    level: observation.worstDangerLevel,
    reason: observation.worstDangerReason,
    cause: observation.worstDangerCause ?? null,
  };
  return species.rank && isWorse(own.level, stored.level)
    ? stored
    : gravestOf(own, stored);
}

/** What the collection says: a species' level, or a group's gravest photo's. */
export function collectedWarning(
  species: Profile,
  observations: Observation[],
): Warning {
  const [first, ...others] = species.rank
    ? observations.map(observation => savedWarning(species, observation))
    : [];
  return first ? gravestOf(first, ...others) : warningOfSpecies(species);
}

export type Certainty = Pick<Observation, 'cannotHurtChance' | 'namedByUser'>;

/** Whether words may invite touching. */
export function isSafeToTouch(
  {level}: Pick<Warning, 'level'>,
  {cannotHurtChance = 0, namedByUser}: Certainty,
): boolean {
  return (
    level === 'harmless' &&
    !namedByUser &&
    cannotHurtChance >= SAFE_TO_TOUCH_FROM
  );
}
