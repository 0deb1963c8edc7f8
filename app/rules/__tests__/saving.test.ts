import {
  afterSaving,
  HOVERFLIES,
  LADYBIRD,
  NEW_LEDGER,
  replyOf,
  withReadyPhoto,
} from '../../testing/fixtures';
import {rollChallenges} from '../challenges';
import {deleteObservation} from '../deleting';
import {applyChange, byId, OWN} from '../ledger';
import {saveFind} from '../saving';

const NOW = new Date('2027-01-06T12:00');

test('a first red ladybird earns the species, the day and the week', () => {
  const ready = withReadyPhoto(NEW_LEDGER, 'a', replyOf(LADYBIRD), NOW);
  const {change, reward} = saveFind(ready, {observationId: 'a'}, NOW, () => 0)!;
  const saved = applyChange(ready, change);

  expect(reward.points).toBe(5 + 10 + 30);
  expect(
    reward.challenges.map(
      ({completedByObservationId}) => completedByObservationId,
    ),
  ).toEqual(['a', 'a']);
  expect(saved.waiting).toEqual({});
  expect(saved.streak[OWN].current).toBe(1);
  expect(saveFind(saved, {observationId: 'a'}, NOW, () => 0)).toBeNull();
});

test('a known species, in any letter case, only gains an observation', () => {
  const first = afterSaving(NEW_LEDGER, 'a', LADYBIRD, NOW);
  const shouted = {
    ...LADYBIRD,
    scientificName: LADYBIRD.scientificName.toUpperCase(),
  };
  const second = afterSaving(first, 'b', shouted, new Date('2027-01-06T13:00'));
  expect(second.species).toEqual(first.species);
  expect(second.observations.map(({id}) => id)).toEqual(['a', 'b']);
  expect(second.user[OWN].points).toBe(first.user[OWN].points);
});

test('a repeat sighting counts for a challenge', () => {
  const first = afterSaving(NEW_LEDGER, 'a', LADYBIRD, NOW);
  const beetleDay = () => 0.4;
  const next = afterSaving(
    first,
    'b',
    LADYBIRD,
    new Date('2027-01-07T12:00'),
    beetleDay,
  );
  expect(next.challenges['daily-2027-01-07']).toMatchObject({
    target: 'Coleoptera',
    status: 'completed',
  });
});

test('badges come at their thresholds', () => {
  let ledger = NEW_LEDGER;
  const earnedOnDay: Record<string, number> = {};
  for (let day = 1; day <= 50; day++) {
    const species = {
      ...LADYBIRD,
      scientificName: `Species ${day}`,
      colours: ['red' as const, 'green' as const],
    };
    ledger = afterSaving(
      ledger,
      `p${day}`,
      species,
      new Date(2027, 4, 2 + day, 12),
    );
    Object.keys(ledger.badges).forEach(code => (earnedOnDay[code] ??= day));
  }
  expect(earnedOnDay).toEqual({
    'species-1': 1,
    'species-10': 10,
    'species-25': 25,
    'species-50': 50,
    'streak-7': 7,
    'streak-30': 30,
    'challenges-10': 9,
  });
});

test('the last observation takes its species with it, and no points', () => {
  const two = afterSaving(
    afterSaving(NEW_LEDGER, 'a', LADYBIRD, NOW),
    'b',
    LADYBIRD,
    NOW,
  );
  const one = applyChange(two, deleteObservation(two, 'a'));
  const none = applyChange(one, deleteObservation(one, 'b'));
  expect(Object.keys(one.species)).toHaveLength(1);
  expect(none.species).toEqual({});
  expect(Object.values(none.removals).map(({photoKey}) => photoKey)).toEqual([
    'key-a',
    'key-b',
  ]);
  expect(none.user).toEqual(two.user);
});

test.each([
  ['family', 'Syrphidae', 10],
  ['order', 'Diptera', 10],
  ['colour', 'red', 0],
  ['anyNew', 'anyNew', 0],
] as const)(
  'a group on a day for %s %s earns %i points',
  (kind, target, points) => {
    const challenges = rollChallenges({}, NOW, () => 0).map(challenge =>
      challenge.period === 'daily'
        ? {...challenge, kind, target}
        : {...challenge, status: 'expired' as const},
    );
    const saved = afterSaving(
      {...NEW_LEDGER, challenges: byId(challenges)},
      'a',
      HOVERFLIES,
      NOW,
    );
    expect(saved.user[OWN].points).toBe(points);
    expect(saved.streak[OWN].current).toBe(1);
    expect(saved.badges).toEqual({});
  },
);

test.each([true, false])('with Location %s at the save', locationEnabled => {
  const ready = withReadyPhoto(NEW_LEDGER, 'a', replyOf(LADYBIRD), NOW);
  const placed = applyChange(ready, {
    user: {[OWN]: {...ready.user[OWN], locationEnabled}},
    waiting: {a: {...ready.waiting.a, lat: 1, lng: 2}},
  });
  const {change} = saveFind(placed, {observationId: 'a'}, NOW, () => 0)!;
  expect(change.observations?.a?.lat).toBe(locationEnabled ? 1 : null);
});
