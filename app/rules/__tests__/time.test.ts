/** @jest-environment ./app/testing/timeZoneEnvironment.js */
import fc from 'fast-check';
import {afterSaving, LADYBIRD, NEW_LEDGER, WASP} from '../../testing/fixtures';
import {localDate} from '../calendar';
import {currentChallenges, rollChallenges} from '../challenges';
import {TEMPLATES} from '../challengeTemplates';
import {deleteSpecies} from '../deleting';
import {applyChange, byId, type Ledger, OWN} from '../ledger';
import {reminderTimes} from '../reminders';
import {observationsPerWeek, successRate} from '../stats';
import {currentStreak, streakAfterSave} from '../streak';

declare const travelTo: (zone: string) => void;

const HOUR = 3_600_000;
const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kathmandu',
];

const roll = (ledger: Ledger, now: Date, random = () => 0) =>
  applyChange(ledger, {
    challenges: byId(rollChallenges(ledger.challenges, now, random)),
  });
const hoursOf = ({startsAt, endsAt}: {startsAt: string; endsAt: string}) =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / HOUR;

beforeEach(() => travelTo('Europe/Berlin'));

test.each([
  ['Europe/Berlin', '2027-01-06T12:00', 24],
  ['Europe/Berlin', '2027-03-28T12:00', 23],
  ['Europe/Berlin', '2027-10-31T12:00', 25],
  ['America/Santiago', '2027-09-05T12:00', 23],
])('a daily challenge in %s on %s lasts %i hours', (zone, noon, hours) => {
  travelTo(zone);
  const [daily] = rollChallenges({}, new Date(noon), () => 0);
  expect(hoursOf(daily)).toBe(hours);
});

test('a weekly challenge runs from Monday to Monday', () => {
  const sunday = new Date('2027-01-10T23:59:59');
  const ledger = roll(NEW_LEDGER, sunday);
  expect(currentChallenges(ledger.challenges, sunday)[1]).toMatchObject({
    startsAt: '2027-01-03T23:00:00.000Z',
    endsAt: '2027-01-10T23:00:00.000Z',
    points: 30,
  });
  const monday = roll(ledger, new Date('2027-01-11T00:00'));
  expect(monday.challenges['weekly-2027-01-04'].status).toBe('expired');
  expect(monday.challenges['weekly-2027-01-11'].status).toBe('active');
});

test('days on which the app stayed shut get no challenge', () => {
  const first = afterSaving(
    NEW_LEDGER,
    'a',
    LADYBIRD,
    new Date('2027-01-04T10:00'),
  );
  expect(successRate(NEW_LEDGER.challenges)).toBeNull();
  expect(
    successRate(roll(first, new Date('2027-01-09T10:00')).challenges),
  ).toBe(1);
});

test("a save just after midnight can't complete yesterday's challenge", () => {
  const evening = roll(NEW_LEDGER, new Date('2027-01-06T23:59'));
  const saved = afterSaving(
    evening,
    'a',
    LADYBIRD,
    new Date('2027-01-07T00:00:01'),
  );
  expect(saved.challenges['daily-2027-01-06']).toMatchObject({
    target: 'red',
    status: 'expired',
  });
});

test('after travel, the deadline is midnight where the user now is', () => {
  const now = new Date('2027-01-06T18:00Z');
  const home = roll(NEW_LEDGER, now);
  travelTo('America/Los_Angeles');
  const [daily] = currentChallenges(roll(home, now).challenges, now);
  expect(daily).toMatchObject({
    id: 'daily-2027-01-06',
    endsAt: '2027-01-07T08:00:00.000Z',
  });
});

test('a streak counts calendar days, also across a clock change', () => {
  const save = (dates: string[]) =>
    dates.reduce(
      (streak, at) => streakAfterSave(streak, new Date(at)),
      streakAfterSave(undefined, new Date('2027-03-27T00:01')),
    );
  const three = save([
    '2027-03-27T20:00',
    '2027-03-28T23:59',
    '2027-03-29T00:01',
  ]);
  expect(three).toEqual({current: 3, best: 3, lastActiveDate: '2027-03-29'});
  expect(currentStreak(three, new Date('2027-03-30T23:59'))).toBe(3);
  expect(currentStreak(three, new Date('2027-03-31T00:00'))).toBe(0);
  expect(streakAfterSave(three, new Date('2027-03-31T00:00'))).toMatchObject({
    current: 1,
    best: 3,
  });
  expect(streakAfterSave(three, new Date('2027-03-27T12:00'))).toEqual(three);
});

test.each(['2099-01-01', '2027-02-01', '2001-01-01'])(
  'a save with the clock at %s neither freezes nor costs the streak',
  wrongDay => {
    const days = [
      '2027-01-04',
      '2027-01-05',
      wrongDay,
      '2027-01-06',
      '2027-01-07',
    ];
    const ledger = days.reduce(
      (saved, day) =>
        afterSaving(saved, day, LADYBIRD, new Date(`${day}T12:00`)),
      NEW_LEDGER,
    );
    expect(ledger.streak[OWN]).toEqual({
      current: 4,
      best: 4,
      lastActiveDate: '2027-01-07',
    });
    expect(
      currentStreak(ledger.streak[OWN], new Date('2027-01-09T12:00')),
    ).toBe(0);
  },
);

test('the chart has twelve weeks that turn on Monday', () => {
  const ledger = [
    '2026-10-18T23:59',
    '2026-10-19T00:00',
    '2027-01-03T23:59',
    '2027-01-04T00:00',
    '2027-01-06T09:00',
  ].reduce(
    (saved, at) => afterSaving(saved, at, LADYBIRD, new Date(at)),
    NEW_LEDGER,
  );
  const weeks = observationsPerWeek(
    ledger.observations,
    new Date('2027-01-06T12:00'),
  );
  expect(weeks.map(({count}) => count)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2,
  ]);
});

test('reminders keep their hour across a clock change, and skip a finished day', () => {
  const now = new Date('2027-03-26T09:00');
  const open = currentChallenges(roll(NEW_LEDGER, now).challenges, now);
  expect(reminderTimes(open, now).map(at => at.getHours())).toEqual(
    Array(7).fill(16),
  );
  const done = open.map(challenge => ({
    ...challenge,
    status: 'completed' as const,
  }));
  expect(localDate(reminderTimes(done, now)[0])).toBe('2027-03-27');
});

test('no challenge sends a child after stingers or their colours', () => {
  const targets = Object.values(TEMPLATES)
    .flat()
    .map(({target}) => target);
  for (const unsafe of [
    'Hymenoptera',
    'Vespidae',
    'Apidae',
    'Formicidae',
    'Syrphidae',
    'yellow',
    'orange',
    'black',
  ]) {
    expect(targets).not.toContain(unsafe);
  }
  expect(
    new Set(
      Object.values(TEMPLATES)
        .flat()
        .map(({kind}) => kind),
    ).size,
  ).toBe(4);
});

test('whatever the clock does, points are awarded once and never taken back', () => {
  const step = fc.record({
    minutes: fc.oneof(
      fc.integer({min: 0, max: 1800}),
      fc.integer({min: -6000, max: 12_000}),
    ),
    zone: fc.option(fc.constantFrom(...ZONES), {freq: 2}),
    act: fc.constantFrom('open', 'save', 'save', 'delete'),
    species: fc.constantFrom(LADYBIRD, WASP, {
      ...LADYBIRD,
      scientificName: 'Adalia bipunctata',
      colours: ['green' as const],
    }),
    dice: fc.double({min: 0, max: 0.999, noNaN: true}),
  });
  const start = fc.constantFrom(
    '2027-03-25',
    '2027-09-02',
    '2027-10-28',
    '2026-12-29',
  );

  fc.assert(
    fc.property(
      start,
      fc.array(step, {maxLength: 40, size: 'max'}),
      (day, steps) => {
        travelTo(ZONES[0]);
        let now = new Date(day);
        let ledger = NEW_LEDGER;
        const everSaved = new Set<string>();

        steps.forEach(({minutes, zone, act, species, dice}, index) => {
          const before = ledger;
          now = new Date(now.getTime() + minutes * 60_000);
          if (zone) {
            travelTo(zone);
          }
          if (act === 'save') {
            ledger = afterSaving(
              ledger,
              `photo${index}`,
              species,
              now,
              () => dice,
            );
            everSaved.add(species.scientificName);
            expect(currentStreak(ledger.streak[OWN], now)).toBeGreaterThan(0);
          } else if (act === 'delete') {
            ledger = applyChange(
              ledger,
              deleteSpecies(ledger, species.scientificName.toLowerCase()),
            );
          }
          ledger = roll(ledger, now, () => dice);

          const completed = Object.values(ledger.challenges).filter(
            ({status}) => status === 'completed',
          );
          expect(ledger.user[OWN].points).toBe(
            completed.reduce(
              (sum, {points}) => sum + points,
              everSaved.size * 5,
            ),
          );
          expect(ledger.streak[OWN]?.best ?? 0).toBeGreaterThanOrEqual(
            before.streak[OWN]?.best ?? 0,
          );
          for (const {id, status, target} of Object.values(before.challenges)) {
            expect(ledger.challenges[id]).toMatchObject(
              status === 'completed' ? {target, status} : {target},
            );
          }
          const current = currentChallenges(ledger.challenges, now);
          expect(current.map(({period}) => period)).toEqual([
            'daily',
            'weekly',
          ]);
          for (const {startsAt, endsAt, status} of current) {
            expect(status).not.toBe('expired');
            expect(
              startsAt <= now.toISOString() && now.toISOString() < endsAt,
            ).toBe(true);
          }
        });

        const targets = Object.keys(ledger.challenges)
          .sort()
          .map(id => ledger.challenges[id].target);
        expect(
          targets.filter((target, index) => target === targets[index - 1]),
        ).toEqual([]);
      },
    ),
    {seed: 20270106, numRuns: 60},
  );
});
