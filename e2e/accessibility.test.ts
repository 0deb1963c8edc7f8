import {axeFindings, doubleText, layoutFaults} from './support/inspect';
import {withRealServer} from './support/session';
import {tour} from './support/tour';

const TOUR_MS = 300_000;
const {newPhone, signedInPhone} = withRealServer();

test(
  'in the light theme, on a tablet, axe finds nothing serious',
  async () => {
    const phone = await newPhone({
      language: 'fr',
      viewport: {width: 1024, height: 768},
    });
    const faults: string[] = [];
    await tour(phone, async screen => {
      const found = [
        ...(await axeFindings(phone.page)).findings,
        ...(await layoutFaults(phone.page)),
      ];
      faults.push(...found.map(fault => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  },
  TOUR_MS,
);

test(
  'nothing is cut off in German at 200% on a 320 px screen',
  async () => {
    const phone = await newPhone({
      language: 'de',
      viewport: {width: 320, height: 568},
    });
    const faults: string[] = [];
    await tour(phone, async screen => {
      await doubleText(phone.page);
      faults.push(
        ...(await layoutFaults(phone.page)).map(fault => `${screen}: ${fault}`),
      );
    });
    expect(faults).toEqual([]);
  },
  TOUR_MS,
);

test.each([
  {width: 320, height: 568},
  {width: 740, height: 360},
])(
  'at %j the warning comes first, and photo and name need no scrolling',
  async viewport => {
    const phone = await signedInPhone({language: 'de', viewport});
    await phone.pick('hornet');
    const save = phone.control('button', phone.t('result.save'));
    const fold = (await save.boundingBox())!.y;
    const warning = phone.page.getByRole('alert');
    expect(await warning.innerText()).toContain(
      phone.t('danger.advice.dangerous'),
    );

    const tops: number[] = [];
    for (const part of [
      warning,
      phone.control('button', phone.t('viewer.open')),
      phone.page.getByRole('main').getByRole('heading').first(),
    ]) {
      const {y, height} = (await part.boundingBox())!;
      expect(y + height).toBeLessThan(fold);
      tops.push(y);
    }
    expect(Math.min(...tops)).toBe(tops[0]);
  },
);
