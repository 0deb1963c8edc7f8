/** @jest-environment ./app/testing/timeZoneEnvironment.js */
import {LADYBIRD} from '../../testing/fixtures';
import {isMetBy, rollChallenges} from '../challenges';
import type {Template} from '../challengeTemplates';
import {byId} from '../ledger';

declare const travelTo: (zone: string) => void;

const DICE = Array.from({length: 20}, (_, face) => face / 20);
const SUMMER_ONLY = ['Lepidoptera', 'Papilionoidea', 'Odonata', 'Orthoptera'];

function targetsOn(day: string): Set<string> {
  const drawn = DICE.flatMap(roll =>
    rollChallenges({}, new Date(day), () => roll),
  );
  return new Set(drawn.map(({target}) => target));
}

test.each([
  ['Europe/Berlin', '2027-01-15', '2027-07-15'],
  ['America/Toronto', '2027-12-15', '2027-08-15'],
  ['Australia/Melbourne', '2027-07-15', '2027-01-15'],
  ['America/Argentina/Buenos_Aires', '2027-06-15', '2027-02-15'],
  ['Africa/Johannesburg', '2027-07-15', '2027-12-15'],
])(
  'in %s, summer insects are not asked for on %s, but on %s',
  (zone, winter, summer) => {
    travelTo(zone);
    expect(SUMMER_ONLY.filter(one => targetsOn(winter).has(one))).toEqual([]);
    expect(SUMMER_ONLY.filter(one => targetsOn(summer).has(one))).toEqual(
      SUMMER_ONLY,
    );
  },
);

test('every month leaves a choice between any two neighbours', () => {
  travelTo('Europe/Berlin');
  for (let month = 0; month < 12; month++) {
    const drawn = DICE.flatMap(roll =>
      rollChallenges({}, new Date(2027, month, 15), () => roll),
    );
    for (const period of ['daily', 'weekly']) {
      const targets = drawn
        .filter(one => one.period === period)
        .map(one => one.target);
      expect(new Set(targets).size).toBeGreaterThan(2);
    }
  }
});

test("a clock set forward and back reopens today's challenge", () => {
  const after = (...days: string[]) =>
    days.reduce(
      (all, day) => ({
        ...all,
        ...byId(rollChallenges(all, new Date(day), () => 0)),
      }),
      {},
    );
  const today = '2027-01-06T12:00';
  expect(
    after(today, '2027-02-06T12:00', '2027-03-06T12:00', today),
  ).toMatchObject({
    ...after(today),
    'daily-2027-02-06': {status: 'active'},
  });
});

const family = (target: string): Template => ({kind: 'family', target});
const order = (target: string): Template => ({kind: 'order', target});

test.each([
  ['an Eastern Lubber', 'Orthoptera', 'Romaleidae', order('Orthoptera'), true],
  ['a bush cricket', 'Orthoptera', 'Tettigoniidae', order('Orthoptera'), true],
  ['a mantis', 'Mantodea', 'Mantidae', order('Orthoptera'), false],
  [
    'a Marbled White',
    'Lepidoptera',
    'Nymphalidae',
    family('Papilionoidea'),
    true,
  ],
  ['a skipper', 'Lepidoptera', 'Hesperiidae', family('Papilionoidea'), true],
  [
    'a White Ermine moth',
    'Lepidoptera',
    'Erebidae',
    family('Papilionoidea'),
    false,
  ],
  [
    'a Lubber, for a stored target',
    'Orthoptera',
    'Romaleidae',
    family('Acrididae'),
    true,
  ],
  [
    'a Marbled White, for a stored target',
    'Lepidoptera',
    'Nymphalidae',
    family('Pieridae'),
    true,
  ],
])('%s (%s, %s) meets %j: %s', (_, itsOrder, itsFamily, template, met) => {
  const species = {...LADYBIRD, order: itsOrder, family: itsFamily};
  expect(isMetBy(template, species, false)).toBe(met);
});
