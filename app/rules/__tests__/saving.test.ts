import fc from 'fast-check';
import {DANGER_LEVELS, isWorse} from '../../../contract';
import {
  afterSaving,
  LADYBIRD,
  NEW_LEDGER,
  replyOf,
  WASP,
  withReadyPhoto,
} from '../../testing/fixtures';
import {deleteObservation} from '../deleting';
import {applyChange, OWN} from '../ledger';
import {saveFind} from '../saving';
import {savedWarning, warningFor} from '../warning';

const NOW = new Date('2027-01-06T12:00');

test('a first red ladybird earns the species, the day and the week', () => {
  const ready = withReadyPhoto(NEW_LEDGER, 'a', replyOf(LADYBIRD), NOW);
  const {change, reward} = saveFind(
    ready,
    {observationId: 'a', choice: 0},
    NOW,
    () => 0,
  )!;
  const saved = applyChange(ready, change);

  expect(reward.points).toBe(5 + 10 + 30);
  expect(
    reward.challenges.map(
      ({completedByObservationId}) => completedByObservationId,
    ),
  ).toEqual(['a', 'a']);
  expect(saved.waiting).toEqual({});
  expect(saved.streak[OWN].current).toBe(1);
  expect(
    saveFind(saved, {observationId: 'a', choice: 0}, NOW, () => 0),
  ).toBeNull();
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
      new Date(2027, 0, 3 + day, 12),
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

test('choosing a harmless look-alike keeps the warning and says why', () => {
  const reply = replyOf(WASP, {alternatives: [{...LADYBIRD, confidence: 0.1}]});
  const ready = withReadyPhoto(NEW_LEDGER, 'a', reply, NOW);
  const saved = applyChange(
    ready,
    saveFind(ready, {observationId: 'a', choice: 1}, NOW, () => 0)!.change,
  );
  const [species] = Object.values(saved.species);

  expect(species.scientificName).toBe(LADYBIRD.scientificName);
  expect(saved.observations[0].confidence).toBe(0.1);
  expect(savedWarning(species, saved.observations[0])).toEqual({
    level: 'caution',
    reason: {phrase: 'Common Wasp', note: 'It can sting.'},
  });
  expect(
    savedWarning({...species, dangerLevel: 'dangerous'}, saved.observations[0])
      .level,
  ).toBe('dangerous');
});

test('no choice gives a warning under any level in play', () => {
  const level = fc.constantFrom(...DANGER_LEVELS);
  fc.assert(
    fc.property(level, level, level, (named, worst, other) => {
      const reply = replyOf(
        {...WASP, dangerLevel: named},
        {worstDangerLevel: worst},
      );
      const warning = warningFor(reply, {...WASP, dangerLevel: other});
      expect(
        [named, worst, other].filter(each => isWorse(each, warning.level)),
      ).toEqual([]);
      expect([named, worst, other]).toContain(warning.level);
    }),
    {seed: 1},
  );
});
