import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import type {Profile} from '../../contract';
import {localDate, mondayOf} from './calendar';
import {
  familiesOf,
  type Template,
  templateOf,
  TEMPLATES,
} from './challengeTemplates';
import type {Ledger} from './ledger';
import type {Challenge} from './records';
import {isInSeason} from './seasons';

type Period = Challenge['period'];
type Challenges = Ledger['challenges'];

const PERIODS = {
  daily: {points: 10, days: 1, startOf: startOfDay},
  weekly: {points: 30, days: 7, startOf: mondayOf},
};
const PERIOD_NAMES = Object.keys(PERIODS) as Period[];

// The id is the local date, so neither travel nor a clock set back can give
// one day a second challenge.
function windowAt(
  period: Period,
  now: Date,
): Pick<Challenge, 'id' | 'startsAt' | 'endsAt'> {
  const {days, startOf} = PERIODS[period];
  const start: Date = startOf(now);
  return {
    id: `${period}-${localDate(start)}`,
    startsAt: start.toISOString(),
    // Where the clocks change at midnight, a day starts at one o'clock.
    endsAt: startOfDay(addDays(start, days)).toISOString(),
  };
}

function draw(
  period: Period,
  others: Challenge[],
  now: Date,
  random: () => number,
): Challenge {
  const window = windowAt(period, now);
  const inOrder = [...others].sort((a, b) => (a.id < b.id ? -1 : 1));
  const neighbours = [
    inOrder.filter(({id}) => id < window.id).pop(),
    inOrder.find(({id}) => id > window.id),
  ];
  const taken = neighbours.map(one => one && templateOf(one).target);
  const choices = TEMPLATES[period].filter(
    ({target}) => isInSeason(target, now) && !taken.includes(target),
  );
  const template = choices[Math.floor(random() * choices.length)];
  return {
    ...window,
    ...template,
    period,
    titleKey: `challengeTitles.${template.target}`,
    points: PERIODS[period].points,
    status: 'active',
    completedByObservationId: null,
  };
}

/** Expiry follows the clock both ways, so a wrong clock costs no challenge. */
function statusAt(
  {id, status}: Challenge,
  currentId: string,
): Challenge['status'] {
  if (status === 'completed') {
    return status;
  }
  return id < currentId ? 'expired' : 'active';
}

/** The challenges that the passing of time expires, reopens, creates or moves. */
export function rollChallenges(
  challenges: Challenges,
  now: Date,
  random: () => number,
): Challenge[] {
  return PERIOD_NAMES.flatMap(period => {
    const window = windowAt(period, now);
    const ofPeriod = Object.values(challenges).filter(
      challenge => challenge.period === period,
    );
    const current = challenges[window.id];
    const changed = ofPeriod.flatMap(challenge => {
      const status = statusAt(challenge, window.id);
      // A change of time zone moves the deadline.
      const hasMoved =
        challenge === current && current.endsAt !== window.endsAt;
      return status !== challenge.status || hasMoved
        ? [{...challenge, ...(hasMoved && window), status}]
        : [];
    });
    return current
      ? changed
      : [...changed, draw(period, ofPeriod, now, random)];
  });
}

/** Today's and this week's, whatever their status. */
export function currentChallenges(
  challenges: Challenges,
  now: Date,
): Challenge[] {
  return PERIOD_NAMES.flatMap(
    period => challenges[windowAt(period, now).id] ?? [],
  );
}

export function isMetBy(
  challenge: Template,
  species: Profile,
  isNew: boolean,
): boolean {
  const {kind, target} = templateOf(challenge);
  switch (kind) {
    case 'anyNew':
      return isNew;
    case 'colour':
      return species.colours.some(colour => colour === target);
    case 'family':
      return familiesOf(target).includes(species.family);
    case 'order':
      return species.order === target;
  }
}
