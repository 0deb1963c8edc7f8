import sharp from 'sharp';
import {
  BusyError,
  type Identifier,
  MAX_WAITING_PHOTOS,
  startIdentifier,
} from '..';
import {
  contains,
  identifyReplySchema,
  type InsectReply,
  type Point,
} from '../../../contract';
import {loadCatalogue} from '../../catalogue';
import {cleanJpeg, emptyPictures} from '../../images';
import {sample, VARIANTS} from '../../images/testing/photos';

const FIRST_START_MS = 600_000;
const catalogue = loadCatalogue();
let identifier: Identifier;
const identify = async (photo: Buffer, focus?: Point) =>
  identifyReplySchema.parse(
    await identifier.identify(photo, {language: 'en', focus}),
  );

beforeAll(async () => {
  identifier = await startIdentifier({
    catalogue,
    env: {...process.env, MODEL: 'siglip-2'},
  });
}, FIRST_START_MS);
afterAll(() => identifier.close());

describe('SigLIP 2', () => {
  test.each(VARIANTS)('knows the ladybird in %s', async (_, make) => {
    expect(await identify(await make())).toMatchObject({
      scientificName: 'Coccinella septempunctata',
      sureGroup: {phrase: 'a ladybird'},
    });
  });

  test('answers a stored photo exactly as its original', async () => {
    const original = await VARIANTS[5][1]();
    expect(await identify(await cleanJpeg(original))).toEqual(
      await identify(original),
    );
  });

  test('warns of a hornet', async () => {
    expect(await identify(sample('hornet'))).toMatchObject({
      family: 'Vespidae',
      worstDangerLevel: 'dangerous',
    });
  });

  test.each([
    ['spider', 'spider-or-tick'],
    ['woodlouse', null],
    ['flower', null],
  ])('refuses the %s', async (name, lookedLike) => {
    expect(await identify(sample(name))).toMatchObject({
      isInsect: false,
      lookedLike,
    });
  });

  test('sees no insect in a blank frame', async () => {
    const replies = await Promise.all(
      (await emptyPictures()).map(photo => identify(photo)),
    );
    expect(replies.filter(({isInsect}) => isInsect)).toEqual([]);
  });

  test('turns photos away past its queue, and then recovers', async () => {
    const waiting = Array.from({length: MAX_WAITING_PHOTOS}, () =>
      identify(Buffer.alloc(0)),
    );
    const tooMany = identify(sample('moth'));
    await Promise.allSettled([...waiting, tooMany]);
    await expect(tooMany).rejects.toThrow(BusyError);
    expect(await identify(sample('moth'))).toMatchObject({
      order: 'Lepidoptera',
    });
  });
});

describe('from a safe distance', () => {
  const CORNER = {x: 0.2, y: 0.2};
  const subjectAt = ({subjects = []}: InsectReply, point: Point) =>
    subjects.find(({box}) => box.width < 0.5 && contains(box, point));

  /** A small animal, with its white ground left out. */
  async function inCorner(name: string, ground: Buffer | string) {
    const scene =
      typeof ground === 'string'
        ? sharp({
            create: {
              width: 1600,
              height: 1200,
              channels: 3,
              background: ground,
            },
          })
        : sharp(ground).resize(1600, 1200);
    const input = await sharp(sample(name))
      .resize(260, 260, {fit: 'contain', background: 'white'})
      .png()
      .toBuffer();
    return scene
      .composite([{input, left: 190, top: 110, blend: 'multiply'}])
      .jpeg()
      .toBuffer();
  }

  test('a real wide shot is named from its butterfly', async () => {
    const reply = (await identify(sample('butterfly'))) as InsectReply;
    expect(reply).toMatchObject({
      family: 'Nymphalidae',
      worstDangerLevel: 'harmless',
    });
    expect(subjectAt(reply, {x: 0.51, y: 0.58})?.named).toBe(true);
  });

  test('a hornet on a plain wall is found', async () => {
    const reply = (await identify(
      await inCorner('hornet', '#d8d0c0'),
    )) as InsectReply;
    expect(reply.family).toBe('Vespidae');
    expect(subjectAt(reply, CORNER)?.named).toBe(true);
  });

  test('a hornet beside a butterfly is warned of, whichever is pointed at', async () => {
    const photo = await inCorner('hornet', sample('butterfly'));
    const [unaided, hornet, butterfly] = (await Promise.all(
      [undefined, CORNER, {x: 0.51, y: 0.58}].map(focus =>
        identify(photo, focus),
      ),
    )) as InsectReply[];
    expect([hornet.order, butterfly.order]).toEqual([
      'Hymenoptera',
      'Lepidoptera',
    ]);
    expect(butterfly.worstDangerCause?.kind).toBe('neighbour');
    for (const reply of [unaided, hornet, butterfly]) {
      expect(reply.worstDangerLevel).toMatch(/caution|dangerous/);
      expect(subjectAt(reply, CORNER)?.dangerLevel).toMatch(
        /caution|dangerous/,
      );
    }
  });

  test('pointing at nothing names nothing, and keeps the warning', async () => {
    expect(
      await identify(await inCorner('hornet', '#d8d0c0'), {x: 1, y: 1}),
    ).toMatchObject({
      isInsect: false,
      worstDangerCause: {kind: 'neighbour'},
    });
  });

  test.each([
    [1, 1],
    [1600, 3],
  ])('a photo of %i by %i pixels is answered', async (width, height) => {
    const photo = await sharp(sample('flower'))
      .resize(width, height)
      .toBuffer();
    expect(await identify(photo, {x: 0, y: 1})).toMatchObject({
      isInsect: false,
    });
  });
});
