import {
  type Candidate,
  type DangerReason,
  type IdentifyReply,
  type InsectReply,
  isWorse,
  type Language,
} from '../../contract';
import {dangerNoteOf, profileOf, warningPhraseOf} from '../catalogue';
import {calibrated, type Calibration, type Curve} from './calibration';
import type {Warning} from './danger';
import {type Assessment, isRefused, warningOf} from './Judge';
import type {Match, Ranking} from './ranking';

const SURE_FROM = 0.8;

export interface Standards {
  calibration: Calibration;
  /** A photo that is no closer than this to any insect shows none. */
  floor: number;
}

function rounded(chance: number): number {
  return Math.round(chance * 1000) / 1000;
}

function sureGroupOf(
  {named, groups}: Ranking,
  curve: Curve,
  language: Language,
): InsectReply['sureGroup'] {
  for (const rank of ['genus', 'family', 'order'] as const) {
    const {scientificName, entry} = named.species[rank];
    const confidence = rounded(calibrated(groups[rank], curve));
    if (entry?.phrase && confidence >= SURE_FROM) {
      return {rank, scientificName, phrase: entry.phrase[language], confidence};
    }
  }
  return null;
}

function reasonOf({because}: Warning, language: Language): DangerReason | null {
  const note = because && dangerNoteOf(because)?.[language];
  return note ? {phrase: warningPhraseOf(because, language), note} : null;
}

export function replyTo(
  assessment: Assessment,
  {calibration, floor}: Standards,
  language: Language,
): IdentifyReply {
  const {noInsect, lookedLike, bestSimilarity, ranking} = assessment;
  const {speciesCurve, groupCurve} = calibration;
  if (isRefused(assessment, calibration)) {
    return {isInsect: false, confidence: rounded(noInsect), lookedLike};
  }
  if (bestSimilarity < floor) {
    return {isInsect: false, confidence: 0.5, lookedLike: null};
  }

  const candidate = ({species, chance}: Match): Candidate => ({
    ...profileOf(species, language),
    confidence: rounded(calibrated(chance, speciesCurve)),
  });
  const named = candidate(ranking.named);
  const warning = warningOf(assessment, calibration);
  return {
    isInsect: true,
    ...named,
    familyConfidence: Math.max(
      named.confidence,
      rounded(calibrated(ranking.groups.family, groupCurve)),
    ),
    alternatives: ranking.alternatives.map(candidate),
    worstDangerLevel: warning.level,
    worstDangerReason: isWorse(warning.level, named.dangerLevel)
      ? reasonOf(warning, language)
      : null,
    sureGroup: sureGroupOf(ranking, groupCurve, language),
    lifeStage:
      ranking.named.asLarva > ranking.named.chance / 2 ? 'larva' : 'adult',
  };
}
