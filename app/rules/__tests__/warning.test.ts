import fc from 'fast-check';
import {
  type Candidate,
  DANGER_LEVELS,
  type IdentifyReply,
  isWorse,
  type NoInsectReply,
} from '../../../contract';
import {
  afterSaving,
  LADYBIRD,
  NEW_LEDGER,
  replyOf,
  WASP,
} from '../../testing/fixtures';
import {afterChoice, afterReply} from '../answers';
import {entriesOf} from '../collection';
import {applyChange} from '../ledger';
import {type WaitingObservation, waitingSchema} from '../records';
import {renameObservation} from '../renaming';
import {saveFind} from '../saving';
import {newWaiting} from '../waiting';
import {
  canHurt,
  collectedWarning,
  isSafeToTouch,
  savedWarning,
  warningOfPhoto,
} from '../warning';

const NOW = new Date('2027-01-06T12:00');
const NOTHING: NoInsectReply = {
  isInsect: false,
  confidence: 0.9,
  lookedLike: null,
};
const TOP_LEFT = {x: 0.1, y: 0.1, width: 0.2, height: 0.2};
const PROCESSIONARY: Candidate = {
  ...LADYBIRD,
  scientificName: 'Thaumetopoea processionea',
  dangerLevel: 'dangerous',
  dangerNote: 'Its hairs burn.',
  adult: {dangerLevel: 'harmless', dangerNote: null},
};

const answered = (reply: IdentifyReply): WaitingObservation =>
  afterReply(newWaiting({id: 'a', localPhotoUri: 'a.jpg'}, NOW), reply);

function saved(photo: WaitingObservation) {
  const ready = applyChange(NEW_LEDGER, {waiting: {a: photo}});
  const {species, observations} = applyChange(
    ready,
    saveFind(ready, {observationId: 'a'}, NOW, () => 0)!.change,
  );
  return {species: Object.values(species)[0], observation: observations[0]};
}

test.each([
  [true, 'harmless'],
  [false, 'dangerous'],
  [undefined, 'dangerous'],
])('plainly adult: %s, so the level is %s', (isPlainlyAdult, level) => {
  const photo = answered(
    replyOf(PROCESSIONARY, {isPlainlyAdult, worstDangerLevel: 'harmless'}),
  );
  expect(warningOfPhoto(photo).level).toBe(level);
});

test('choosing a harmless look-alike keeps the warning and its cause', () => {
  const reply = replyOf(WASP, {alternatives: [{...LADYBIRD, confidence: 0.1}]});
  const {species, observation} = saved(afterChoice(answered(reply), LADYBIRD));

  expect(species.scientificName).toBe(LADYBIRD.scientificName);
  expect(observation).toMatchObject({confidence: 0.1, namedByUser: true});
  expect(savedWarning(species, observation)).toMatchObject({
    level: 'caution',
    cause: {kind: 'lookAlike', taxon: {scientificName: WASP.scientificName}},
    reason: {phrase: 'Common Wasp', note: 'It can sting.'},
  });
  expect(
    savedWarning({...species, dangerLevel: 'dangerous'}, observation).level,
  ).toBe('dangerous');
});

test.each([
  [{x: 0.8, y: 0.8}, 'neighbour'],
  [{x: 0.2, y: 0.2}, 'lookAlike'],
])('pointing at %j makes the wasp named before a %s', (focus, kind) => {
  const subjects = [
    {
      box: TOP_LEFT,
      named: true,
      scientificName: 'Vespula',
      dangerLevel: 'caution' as const,
    },
  ];
  const wasp = afterChoice(answered(replyOf(WASP, {subjects})), WASP);
  const pointed = afterReply(wasp, replyOf(LADYBIRD), {focus});
  expect(warningOfPhoto(pointed)).toMatchObject({
    level: 'caution',
    cause: {kind},
  });
  expect(pointed.choice).toBeUndefined();
  expect(saved(wasp).observation.box).toEqual(TOP_LEFT);
});

const groupOf = (
  scientificName: string,
  rank: Candidate['rank'],
): Candidate => ({
  ...LADYBIRD,
  scientificName,
  rank,
  dangerLevel: 'dangerous',
});

test.each([
  [LADYBIRD, 'Coleoptera', 'order', 'harmless'],
  [LADYBIRD, 'Coccinella', 'genus', 'harmless'],
  [WASP, 'Vespidae', 'family', 'caution'],
  [LADYBIRD, 'Meloidae', 'family', 'dangerous'],
] as const)(
  "a group's worst member counts only if the name is not in it: %#",
  (named, name, rank, level) => {
    const group = groupOf(name, rank);
    const chosen = afterChoice(answered(replyOf(named)), group);
    expect(warningOfPhoto(chosen).level).toBe(level);

    const before = afterSaving(NEW_LEDGER, 'a', named, NOW);
    const renamed = applyChange(before, renameObservation(before, 'a', group));
    for (const {species, observation} of [
      saved(chosen),
      {
        species: Object.values(renamed.species)[0],
        observation: renamed.observations[0],
      },
    ]) {
      expect([
        savedWarning(species, observation).level,
        collectedWarning(species, [observation]).level,
        entriesOf({[species.id]: species}, [observation])[0].dangerLevel,
      ]).toEqual([level, level, level]);
    }
  },
);

test('a new region keeps the name that the user chose', () => {
  const chosen = afterChoice(answered(replyOf(LADYBIRD)), WASP);
  expect(
    afterReply(chosen, replyOf(LADYBIRD), {region: 'australia'}),
  ).toMatchObject({
    region: 'australia',
    choice: {scientificName: WASP.scientificName},
  });
});

test('pointing at a spider keeps the insect, and warns of the spider', () => {
  const spider = {...NOTHING, lookedLike: 'spider-or-tick' as const};
  const photo = afterReply(answered(replyOf(LADYBIRD)), spider, {
    focus: {x: 0, y: 0},
  });
  expect(photo).toMatchObject({status: 'identified', reply: LADYBIRD});
  expect(warningOfPhoto(photo)).toMatchObject({
    level: 'caution',
    cause: {lookedLike: 'spider-or-tick'},
  });
});

test('no run of answers, choices and restarts takes a warning away', () => {
  const level = fc.constantFrom(...DANGER_LEVELS);
  const profile = level.map(dangerLevel => ({...WASP, dangerLevel}));
  const reply = fc.oneof(
    fc
      .tuple(profile, level)
      .map(([named, worstDangerLevel]) => replyOf(named, {worstDangerLevel})),
    level.map(worstDangerLevel => ({...NOTHING, worstDangerLevel})),
  );
  const step = fc.oneof(
    fc.record({reply, x: fc.constantFrom(0.2, 0.8)}),
    fc.record({choice: fc.option(profile, {nil: undefined})}),
  );
  fc.assert(
    fc.property(profile, fc.array(step), (first, steps) => {
      let photo = answered(replyOf(first));
      const given = [first.dangerLevel];
      for (const next of steps) {
        if ('reply' in next) {
          photo = afterReply(photo, next.reply, {focus: {x: next.x, y: 0.2}});
          given.push(
            next.reply.worstDangerLevel,
            next.reply.isInsect ? next.reply.dangerLevel : 'harmless',
          );
        } else {
          photo = afterChoice(photo, next.choice);
          given.push(next.choice?.dangerLevel ?? 'harmless');
        }
        photo = waitingSchema.parse(JSON.parse(JSON.stringify(photo)));
        const shown = warningOfPhoto(photo).level;
        expect(
          given.filter(one => canHurt({level: one}) && isWorse(one, shown)),
        ).toEqual([]);
        expect(given).toContain(shown);
      }
      expect(saved(photo).observation.worstDangerLevel).toBe(
        warningOfPhoto(photo).level,
      );
    }),
    {seed: 1},
  );
});

test.each([
  ['harmless', {cannotHurtChance: 0.98}, true],
  ['harmless', {cannotHurtChance: 0.97}, false],
  ['harmless', {}, false],
  ['harmless', {cannotHurtChance: 1, namedByUser: true}, false],
  ['mild', {cannotHurtChance: 1}, false],
] as const)('%s with %j invites touching: %s', (level, certainty, invites) => {
  expect(isSafeToTouch({level}, certainty)).toBe(invites);
});
