import {
  type Candidate,
  type DangerLevel,
  type DangerReason,
  type InsectReply,
  isWorse,
} from '../../contract';
import type {Observation, Species} from './records';

export interface Warning {
  level: DangerLevel;
  /** Null when the level is the species' own, or nothing is clear. */
  reason: DangerReason | null;
}

/** The named species, then its look-alikes. */
export function candidatesOf(reply: InsectReply): Candidate[] {
  return [reply, ...reply.alternatives];
}

/** Choosing a look-alike can raise the warning, but never lowers it. */
export function warningFor(reply: InsectReply, chosen: Candidate): Warning {
  const contenders: Warning[] = [
    {level: chosen.dangerLevel, reason: null},
    {
      level: reply.dangerLevel,
      reason: reply.dangerNote
        ? {phrase: reply.commonName, note: reply.dangerNote}
        : null,
    },
    {level: reply.worstDangerLevel, reason: reply.worstDangerReason},
  ];
  return contenders.reduce((worst, next) =>
    isWorse(next.level, worst.level) ? next : worst,
  );
}

/** A photo keeps its warning, unless the catalogue has since raised it. */
export function savedWarning(
  species: Species,
  observation: Observation | undefined,
): Warning {
  return observation &&
    isWorse(observation.worstDangerLevel, species.dangerLevel)
    ? {
        level: observation.worstDangerLevel,
        reason: observation.worstDangerReason,
      }
    : {level: species.dangerLevel, reason: null};
}
