import fc from 'fast-check';
import {
  identifyReplySchema,
  type InsectReply,
  isWorse,
  type LookedLike,
  type Region,
  REGIONS,
} from '../../../contract';
import {loadCatalogue} from '../../catalogue';
import type {Calibration} from '../calibration';
import bioclip from '../calibrations/bioclip-2.json';
import siglip from '../calibrations/siglip-2.json';
import {isRefused, Judge} from '../Judge';
import {buildLabels} from '../labels';
import {regionOf} from '../regions';
import {replyTo} from '../reply';
import {WORDINGS} from '../wordings';

const catalogue = loadCatalogue();

describe.each([
  ['siglip-2', siglip as Calibration],
  ['bioclip-2', bioclip as Calibration],
])('with the calibration of %s', (model, calibration) => {
  const labels = buildLabels(catalogue, WORDINGS[model]);
  const judge = new Judge(labels);
  const CLEAR = 0.5;

  /** A photo that resembles these species, and their genera a little less. */
  function photoOf(resemblance: Record<string, number>, kind = 'adult') {
    const similarities = new Float32Array(labels.descriptions.length);
    const ofGenus = new Map(
      Object.entries(resemblance).map(([name, cosine]) => [
        name.split(' ')[0],
        cosine - 0.06,
      ]),
    );
    for (const label of labels.insects) {
      const {scientificName, genus} = label.species;
      const cosine =
        resemblance[scientificName] ?? ofGenus.get(genus.scientificName);
      if (cosine && label.kind === kind) {
        similarities[label.rows.name] = cosine;
        label.rows.looks?.forEach(row => (similarities[row] = cosine));
      }
    }
    return similarities;
  }
  const replyFor = (photo: Float32Array, region?: Region, floor = -1) =>
    replyTo(
      judge.assess(photo, calibration, region),
      {calibration, floor},
      'en',
    ) as InsectReply;

  test('every dangerous species of the extended list raises the chip', () => {
    const dangerous = labels.insects.filter(
      ({danger, kind, species}) =>
        danger === 'dangerous' &&
        kind === 'adult' &&
        species.list === 'extended',
    );
    // It looks no more like the rare species than like a common hoverfly.
    const unraised = dangerous
      .map(({species}) => species.scientificName)
      .filter(name => {
        const reply = replyFor(
          photoOf({[name]: CLEAR, 'Rhingia campestris': CLEAR}),
        );
        return reply.worstDangerLevel !== 'dangerous';
      });
    expect(dangerous.length).toBeGreaterThan(20);
    expect(unraised).toEqual([]);
  });

  test('whatever can hurt is encoded before the first answer', () => {
    const late = labels.insects.filter(
      ({danger, rows}) =>
        isWorse(danger, 'mild') && rows.name >= labels.essential,
    );
    expect(late).toEqual([]);
  });

  test('names that are not encoded yet do not spoil an answer', () => {
    const photo = photoOf({'Apis mellifera': CLEAR}).fill(
      NaN,
      labels.essential,
    );
    expect(identifyReplySchema.parse(replyFor(photo))).toMatchObject({
      scientificName: 'Apis mellifera',
    });
  });

  test('a clear, harmless insect gets no warning', () => {
    expect(replyFor(photoOf({'Episyrphus balteatus': CLEAR}))).toMatchObject({
      worstDangerLevel: 'harmless',
      worstDangerReason: null,
      lifeStage: 'adult',
    });
  });

  test('a plausible stinger raises the chip, and says why', () => {
    const reply = replyFor(
      photoOf({
        'Episyrphus balteatus': CLEAR,
        'Vespula germanica': CLEAR - 0.005,
      }),
    );
    expect(reply).toMatchObject({
      dangerLevel: 'harmless',
      worstDangerLevel: 'caution',
    });
    expect(reply.worstDangerReason?.phrase).toMatch(/wasp|yellowjacket/);
    expect(reply.alternatives[0].scientificName).toBe('Vespula germanica');
  });

  test('with no real idea it is at least caution', () => {
    const harmless = [
      'Episyrphus balteatus',
      'Coccinella septempunctata',
      'Vanessa cardui',
      'Ischnura elegans',
    ];
    const reply = replyFor(
      photoOf(Object.fromEntries(harmless.map(name => [name, CLEAR]))),
    );
    expect(reply).toMatchObject({worstDangerLevel: 'caution', sureGroup: null});
  });

  test('a caterpillar is named as one', () => {
    expect(
      replyFor(photoOf({'Danaus plexippus': CLEAR}, 'larva')),
    ).toMatchObject({
      scientificName: 'Danaus plexippus',
      lifeStage: 'larva',
    });
  });

  test('some doubt refuses a possible spider, but not an insect on a flower', () => {
    const doubtful = {
      ...judge.assess(photoOf({'Danaus plexippus': CLEAR}), calibration),
      noInsect: 0.2,
    };
    const refusedAs = (lookedLike: LookedLike | null) =>
      isRefused({...doubtful, lookedLike}, {...calibration, refuseAbove: 0.1});
    expect([refusedAs('spider-or-tick'), refusedAs(null)]).toEqual([
      true,
      false,
    ]);
  });

  test('a photo under the floor is no insect', () => {
    const photo = photoOf({'Apis mellifera': CLEAR});
    expect(replyFor(photo, undefined, CLEAR + 0.01).isInsect).toBe(false);
  });

  test('place settles a close call, but rules nothing out', () => {
    const close = photoOf({'Papilio machaon': CLEAR, 'Papilio glaucus': CLEAR});
    expect(replyFor(close, 'europe').scientificName).toBe('Papilio machaon');
    expect(
      replyFor(photoOf({'Vespa velutina': CLEAR}), 'australia').scientificName,
    ).toBe('Vespa velutina');
  });

  test('place never lowers a warning, nor is one below the named species’ level', () => {
    const names = catalogue.species
      .slice(0, 400)
      .map(one => one.scientificName);
    const photos = fc.dictionary(
      fc.constantFrom(...names),
      fc.double({min: CLEAR - 0.03, max: CLEAR, noNaN: true}),
      {minKeys: 2, maxKeys: 6},
    );
    fc.assert(
      fc.property(
        photos,
        fc.constantFrom(...REGIONS),
        (resemblance, region) => {
          const photo = photoOf(resemblance);
          const [without, there] = [replyFor(photo), replyFor(photo, region)];
          identifyReplySchema.parse(there);
          expect(
            isWorse(without.worstDangerLevel, there.worstDangerLevel),
          ).toBe(false);
          expect(isWorse(there.dangerLevel, there.worstDangerLevel)).toBe(
            false,
          );
        },
      ),
      {seed: 1, numRuns: 60},
    );
  });
});

test('a species is as close as the closest of its forms', () => {
  const labels = buildLabels(catalogue, WORDINGS['siglip-2']);
  const photo = Float32Array.from(labels.descriptions, ([text]) =>
    text.startsWith('Common Blue, female:') ? 0.3 : 0,
  );
  const {ranking} = new Judge(labels).assess(photo, siglip as Calibration);
  expect(ranking.named.species.scientificName).toBe('Polyommatus icarus');
});

test.each([
  ['Paris', 48.86, 2.35, 'europe'],
  ['Moscow', 55.75, 37.6, 'europe'],
  ['Novosibirsk', 55, 82.9, 'northern-asia'],
  ['Seattle', 47.6, -122.3, 'western-north-america'],
  ['Toronto', 43.7, -79.4, 'eastern-north-america'],
  ['Honolulu', 21.3, -157.85, 'new-zealand-pacific'],
  ['Mexico City', 19.4, -99.1, 'central-america'],
  ['Cayenne', 4.9, -52.3, 'south-america'],
  ['Tehran', 35.7, 51.4, 'north-africa-middle-east'],
  ['Nairobi', -1.3, 36.8, 'sub-saharan-africa'],
  ['Guangzhou', 23.1, 113.3, 'southern-asia'],
  ['Tokyo', 35.7, 139.7, 'northern-asia'],
  ['Sydney', -33.9, 151.2, 'australia'],
  ['Auckland', -36.85, 174.76, 'new-zealand-pacific'],
  ['the mid-Atlantic', 30, -40, undefined],
])('%s is placed', async (_, lat, lng, region) => {
  expect(await regionOf({lat, lng})).toBe(region);
});
