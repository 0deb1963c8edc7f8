import fc from 'fast-check';
import {
  dangerAtStage,
  identifyReplySchema,
  type InsectReply,
  isWorse,
  type LookedLike,
  type Region,
  REGIONS,
  SAFE_TO_TOUCH_FROM,
} from '../../../contract';
import {loadCatalogue} from '../../catalogue';
import type {Calibration} from '../calibration';
import bioclip from '../calibrations/bioclip-2.json';
import large from '../calibrations/siglip-2-large.json';
import siglip from '../calibrations/siglip-2.json';
import {canHurt} from '../danger';
import {describeLabels, type Role} from '../descriptions';
import {Evidence} from '../Evidence';
import type {Eyes} from '../Eyes';
import {examine} from '../findings';
import {Judge} from '../Judge';
import {buildLabels} from '../labels';
import type {ModelEntry} from '../models';
import {BIOCLIP_2} from '../models/bioclip2';
import {SIGLIP_2, SIGLIP_2_LARGE} from '../models/siglip2';
import {replyTo} from '../reply';
import {PROBES} from '../scout/probes';
import {isRefused} from '../scout/Sighting';
import type {Team} from '../Team';

const catalogue = loadCatalogue();
const labels = buildLabels(catalogue);
const judge = new Judge(labels);
const scouting = (siglip as Calibration).scout!;
const CLEAR = 0.5;
const FRAME = {x: 0, y: 0, width: 1, height: 1};

type Resemblance = Record<string, number>;
type Stage = 'a moth' | 'a caterpillar' | 'a cocoon';

/** A model that sees what it is told to: these species, and their genera a little less. */
function pretend(model: ModelEntry, role: Role) {
  const {descriptions, rows} = describeLabels(labels, model.wordings, role);
  const see = (resemblance: Resemblance, stage: Stage) => {
    const similarities = new Float32Array(descriptions.length);
    if (role === 'scout') {
      similarities[PROBES.indexOf(stage)] = CLEAR;
    }
    const ofGenus = new Map(
      Object.entries(resemblance).map(([name, cosine]) => [
        name.split(' ')[0],
        cosine - 0.06,
      ]),
    );
    labels.insects.forEach(({species, larvaOf}, at) => {
      const cosine =
        resemblance[species.scientificName] ??
        ofGenus.get(species.genus.scientificName);
      if (
        cosine &&
        (!larvaOf || (larvaOf === species && stage === 'a caterpillar'))
      ) {
        for (const row of [rows[at].name, ...(rows[at].looks ?? [])]) {
          similarities[row] = cosine;
        }
        const {family} = rows[at];
        if (family !== undefined) {
          similarities[family] = Math.max(similarities[family], cosine);
        }
      }
    });
    return similarities;
  };
  return {
    recogniser: {see},
    evidence: new Evidence(labels.insects, rows),
    descriptions,
  };
}

const scout = pretend(SIGLIP_2, 'scout');

interface Photo {
  stage?: Stage;
  region?: Region;
  floor?: number;
  /** What the namer sees, where that differs. */
  byNamer?: Resemblance;
}

function askerOf(model?: ModelEntry, calibration?: unknown) {
  const namer = model && pretend(model, 'namer');
  const naming = (calibration as Calibration)?.namer ?? scouting.naming;
  return async (
    seen: Resemblance,
    {stage = 'a moth', region, floor = -1, byNamer = seen}: Photo = {},
  ) => {
    const team = {
      scout,
      namer,
      judge,
      scouting,
      naming,
      floor,
    } as unknown as Team;
    const eyes = {
      size: {width: 800, height: 600},
      frame: FRAME,
      look: async (one: typeof scout.recogniser) => ({
        similarities: one.see(one === scout.recogniser ? seen : byNamer, stage),
        patches: [],
        detail: [],
      }),
    } as unknown as Eyes;
    const reply = replyTo(await examine(eyes, team, {region}), naming, 'en');
    return identifyReplySchema.parse(reply) as InsectReply;
  };
}

const ASKERS = {
  'the scout alone': askerOf(),
  'SigLIP 2 large': askerOf(SIGLIP_2_LARGE, large),
  'BioCLIP 2': askerOf(BIOCLIP_2, bioclip),
};

describe.each(Object.entries(ASKERS))('with %s', (_, ask) => {
  test('no prior hides a dangerous species of the extended list', async () => {
    const rare = labels.insects
      .filter(
        ({dangerOfAdult, species}) =>
          dangerOfAdult === 'dangerous' && species.list === 'extended',
      )
      .map(({species}) => species.scientificName);
    const unraised = [];
    for (const name of new Set(rare)) {
      // It looks no more like the rare species than like a common hoverfly.
      const reply = await ask(
        {[name]: CLEAR, 'Rhingia campestris': CLEAR},
        {region: 'europe'},
      );
      unraised.push(...(reply.worstDangerLevel === 'dangerous' ? [] : [name]));
    }
    expect(rare.length).toBeGreaterThan(20);
    expect(unraised).toEqual([]);
  });

  test('a clear, harmless insect gets no warning', async () => {
    expect(await ask({'Episyrphus balteatus': CLEAR})).toMatchObject({
      worstDangerLevel: 'harmless',
      worstDangerReason: null,
      cannotHurtChance: 1,
      lifeStage: 'adult',
    });
  });

  test('a plausible stinger raises the warning, on a line of its own', async () => {
    const reply = await ask({
      'Episyrphus balteatus': CLEAR,
      'Vespula germanica': CLEAR - 0.005,
    });
    expect(reply).toMatchObject({
      dangerLevel: 'harmless',
      worstDangerLevel: 'caution',
      worstDangerCause: {
        kind: 'lookAlike',
        taxon: {scientificName: 'Vespula germanica'},
      },
    });
    expect(reply.worstDangerReason?.phrase).toMatch(/wasp|yellowjacket/);
    expect(reply.cannotHurtChance).toBeLessThan(SAFE_TO_TOUCH_FROM);
  });

  test('a mild look-alike raises nothing', async () => {
    const reply = await ask({
      'Vanessa cardui': CLEAR,
      'Danaus plexippus': CLEAR - 0.01,
    });
    expect(reply.alternatives[0].dangerLevel).toBe('mild');
    expect(reply.worstDangerLevel).toBe('harmless');
  });

  test('a faint likeness to a hornet does not make a wasp dangerous', async () => {
    const reply = await ask({
      'Vespula germanica': CLEAR,
      'Vespa crabro': CLEAR - 0.03,
    });
    expect(reply.worstDangerLevel).toBe('caution');
  });

  test('with no real idea it is at least caution', async () => {
    const harmless = [
      'Episyrphus balteatus',
      'Coccinella septempunctata',
      'Vanessa cardui',
      'Ischnura elegans',
    ];
    expect(
      await ask(Object.fromEntries(harmless.map(name => [name, CLEAR]))),
    ).toMatchObject({
      worstDangerLevel: 'caution',
      worstDangerCause: null,
      cannotHurtChance: 0.8,
      sureGroup: null,
    });
  });

  test.each([
    ['a moth', 'adult', 'harmless'],
    ['a caterpillar', 'larva', 'dangerous'],
    ['a cocoon', 'larva', 'dangerous'],
  ] as const)(
    'a puss moth that looks like %s is %s and %s',
    async (stage, lifeStage, worstDangerLevel) => {
      expect(
        await ask({'Megalopyge opercularis': CLEAR}, {stage}),
      ).toMatchObject({
        dangerLevel: 'dangerous',
        worstDangerLevel,
        lifeStage,
      });
    },
  );

  test('a photo under the floor is no insect', async () => {
    const reply = await ask(
      {'Episyrphus balteatus': CLEAR},
      {floor: CLEAR + 0.01},
    );
    expect(reply.isInsect).toBe(false);
  });

  test('a refused photo that may show a stinger keeps its warning', async () => {
    expect(
      await ask({'Apis mellifera': CLEAR}, {floor: CLEAR + 0.01}),
    ).toMatchObject({
      isInsect: false,
      worstDangerLevel: 'caution',
      worstDangerCause: {taxon: {scientificName: 'Apis mellifera'}},
    });
  });

  test('a region settles a close call, but rules nothing out', async () => {
    const close = {'Papilio machaon': CLEAR, 'Papilio glaucus': CLEAR};
    expect((await ask(close, {region: 'europe'})).scientificName).toBe(
      'Papilio machaon',
    );
    const invader = await ask({'Vespa velutina': CLEAR}, {region: 'australia'});
    expect(invader.scientificName).toBe('Vespa velutina');
  });

  test('a look-alike from another continent raises no warning', async () => {
    const earwig = {
      'Forficula auricularia': CLEAR,
      'Eurycotis floridana': CLEAR - 0.01,
    };
    const [anywhere, inParis] = [
      await ask(earwig),
      await ask(earwig, {region: 'europe'}),
    ];
    expect(anywhere.worstDangerCause?.taxon?.scientificName).toBe(
      'Eurycotis floridana',
    );
    expect(canHurt(inParis.worstDangerLevel)).toBe(false);
  });

  test('the best guess leads, and no warning is below its own level', () => {
    const names = catalogue.species
      .slice(0, 400)
      .map(one => one.scientificName);
    return fc.assert(
      fc.asyncProperty(
        fc.dictionary(
          fc.constantFrom(...names),
          fc.double({min: CLEAR - 0.03, max: CLEAR, noNaN: true}),
          {minKeys: 2, maxKeys: 6},
        ),
        fc.constantFrom(...REGIONS),
        fc.constantFrom<Stage>('a moth', 'a caterpillar'),
        async (seen, region, stage) => {
          const reply = await ask(seen, {region, stage});
          const chances = [reply, ...reply.alternatives].map(
            one => one.confidence,
          );
          expect(chances).toEqual([...chances].sort((a, b) => b - a));
          const {dangerLevel} = dangerAtStage(reply, reply.isPlainlyAdult);
          expect(isWorse(dangerLevel, reply.worstDangerLevel)).toBe(false);
        },
      ),
      {seed: 1, numRuns: 40},
    );
  });
});

test("an unmeasured namer never lowers the scout's warning", async () => {
  const reply = await ASKERS['BioCLIP 2'](
    {'Vespula germanica': CLEAR},
    {byNamer: {'Episyrphus balteatus': 0.9}},
  );
  expect(reply).toMatchObject({
    scientificName: 'Episyrphus balteatus',
    worstDangerLevel: 'caution',
  });
});

test('BioCLIP 2 is scored at the scale that it was trained with', () => {
  expect([
    bioclip.namer.weights.namer,
    bioclip.scout.naming.weights.scout,
  ]).toEqual([{name: 100}, {name: 100}]);
});

const seenWhere = (test: (text: string) => boolean) => ({
  scout: scout.evidence.seen(
    Float32Array.from(scout.descriptions, ([text]) => (test(text) ? 0.3 : 0)),
  ),
});

test('a species is as close as the closest of its forms, and some doubt refuses a spider but not a flower', () => {
  const female = seenWhere(text => text.startsWith('Common Blue, female:'));
  const assessment = judge.assess(female, scouting.naming.weights, {
    isPlainlyAdult: true,
  });
  expect(assessment.ranking.named.species.scientificName).toBe(
    'Polyommatus icarus',
  );

  const refusedAs = (lookedLike: LookedLike | null) =>
    isRefused(
      {assessment, noInsect: 0.2, lookedLike},
      {spider: 0.1, harmless: 0.3, stinger: 0.75},
    );
  expect([refusedAs('spider-or-tick'), refusedAs(null)]).toEqual([true, false]);
});
