import fc from 'fast-check';
import type {Candidate} from '../../../contract';
import {
  afterSaving,
  HOVERFLIES,
  LADYBIRD,
  NEW_LEDGER,
  WASP,
} from '../../testing/fixtures';
import {entriesOf, observationsOf} from '../collection';
import {deleteObservation} from '../deleting';
import {applyChange, type Ledger} from '../ledger';
import {renameObservation} from '../renaming';
import {savedWarning} from '../warning';

const LADYBIRD_ID = 'coccinella septempunctata';
const WASP_ID = 'vespula vulgaris';
const day = (date: number) => new Date(2027, 0, date, 12);

const renamed = (ledger: Ledger, id: string, to: Candidate) =>
  applyChange(ledger, renameObservation(ledger, id, to));

test('a renamed find keeps its photo, date, place, warning and star', () => {
  const before = afterSaving(NEW_LEDGER, 'a', WASP, day(6));
  before.species[WASP_ID].favourite = true;
  Object.assign(before.observations[0], {lat: 1, lng: 2});
  const after = renamed(before, 'a', LADYBIRD);
  const {photoKey, localPhotoUri, takenAt, savedAt} = before.observations[0];

  expect(after.observations).toMatchObject([
    {
      photoKey,
      localPhotoUri,
      takenAt,
      savedAt,
      lat: 1,
      lng: 2,
      namedByUser: true,
    },
  ]);
  expect(Object.values(after.species)).toMatchObject([
    {id: LADYBIRD_ID, favourite: true, firstSeenAt: savedAt},
  ]);
  expect(
    savedWarning(after.species[LADYBIRD_ID], after.observations[0]),
  ).toMatchObject({
    level: 'caution',
    cause: {taxon: {scientificName: WASP.scientificName}},
  });
});

test('a star stays with a species that has other observations', () => {
  const two = afterSaving(
    afterSaving(NEW_LEDGER, 'a', WASP, day(6)),
    'b',
    WASP,
    day(7),
  );
  two.species[WASP_ID].favourite = true;
  expect(renamed(two, 'a', LADYBIRD).species).toMatchObject({
    [WASP_ID]: {favourite: true, firstSeenAt: day(7).toISOString()},
    [LADYBIRD_ID]: {favourite: false},
  });
});

test('a guess is marked until it is confirmed', () => {
  const standing = ({species, observations}: Ledger) =>
    entriesOf(species, observations)[0].standing;
  const guess = afterSaving(
    NEW_LEDGER,
    'a',
    {...WASP, confidence: 0.3},
    day(6),
  );
  expect(standing(guess)).toBe('guess');
  expect(standing(renamed(guess, 'a', WASP))).toBe('chosen');
  expect(standing(afterSaving(guess, 'b', WASP, day(7)))).toBe('sure');
});

test('no run of saves, renames and deletes parts species from observations', () => {
  const step = fc.record({
    action: fc.constantFrom('save', 'rename', 'delete'),
    taxon: fc.constantFrom(LADYBIRD, WASP, HOVERFLIES, {
      ...WASP,
      scientificName: 'VESPULA VULGARIS',
    }),
    target: fc.nat(),
    date: fc.integer({min: 1, max: 20}),
  });
  fc.assert(
    fc.property(fc.array(step, {maxLength: 25, size: 'max'}), steps => {
      let ledger = NEW_LEDGER;
      steps.forEach(({action, taxon, target, date}, index) => {
        const before = ledger;
        const id =
          before.observations[target % before.observations.length]?.id ??
          'none';
        if (action === 'save') {
          ledger = afterSaving(before, `p${index}`, taxon, day(date));
        } else if (action === 'delete') {
          ledger = applyChange(before, deleteObservation(before, id));
        } else {
          ledger = renamed(before, id, taxon);
          for (const kind of [
            'user',
            'challenges',
            'badges',
            'streak',
            'removals',
          ] as const) {
            expect(ledger[kind]).toBe(before[kind]);
          }
          expect(ledger.observations).toHaveLength(before.observations.length);
        }
        const {species, observations} = ledger;
        expect(new Set(observations.map(one => one.speciesId))).toEqual(
          new Set(Object.keys(species)),
        );
        for (const one of Object.values(species)) {
          const dates = observationsOf(observations, one.id).map(
            ({savedAt}) => savedAt,
          );
          expect(one.firstSeenAt).toBe(dates.sort()[0]);
        }
      });
    }),
    {seed: 1},
  );
});
