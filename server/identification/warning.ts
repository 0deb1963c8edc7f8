import type {DangerLevel} from '../../contract';
import {adultDangerOf, dangerLevelOf} from '../catalogue';
import type {Thresholds} from './calibration';
import {gravest, type Risk, type Warning} from './danger';
import type {Assessment} from './Judge';
import {canTellStages} from './labels';

/** With less than this for the named order, we have no real idea. */
const NO_IDEA_BELOW = 0.5;
/** No region argues away what would otherwise probably hurt. */
const PROBABLY = 0.5;

/** The named species' level, for the stage that the photo shows. */
export function ownWarning({ranking, isPlainlyAdult}: Assessment): Warning {
  const {species} = ranking.named;
  const asAdult = isPlainlyAdult && canTellStages(species);
  return {
    level: asAdult ? adultDangerOf(species) : dangerLevelOf(species),
    because: species,
    isPlainlyAdult: asAdult,
  };
}

/** The warning for one insect. Mild look-alikes raise nothing. */
export function warningOf(assessment: Assessment, above: Thresholds): Warning {
  const {ranking, risks, isPlainlyAdult} = assessment;
  const rules: [DangerLevel, Risk, number][] = [
    ['dangerous', risks.weighted.dangerous, above.dangerous],
    ['dangerous', risks.unweighted.dangerous, above.dangerous],
    ['caution', risks.weighted.canHurt, above.caution],
    ['caution', risks.unweighted.dangerous, above.cautionUnweighted],
    ['caution', risks.ofKinds.canHurt, above.cautionOfKinds],
    ['caution', risks.anywhere.canHurt, PROBABLY],
  ];
  return gravest<Warning>([
    ownWarning(assessment),
    ...rules
      .filter(([, {chance}, threshold]) => chance > threshold)
      .map(([level, {likeliest}]) => ({
        level,
        because: likeliest,
        isPlainlyAdult,
      })),
    {level: ranking.groups.order < NO_IDEA_BELOW ? 'caution' : 'harmless'},
  ]);
}
