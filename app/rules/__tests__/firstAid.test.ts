import fc from 'fast-check';
import {type DangerCause, LANGUAGES, type Profile} from '../../../contract';
import {firstAid} from '../../i18n/messages/firstAid';
import {LADYBIRD, WASP} from '../../testing/fixtures';
import {emergencyNumberOf} from '../emergencyNumber';
import {FIRST_AID_STEPS, firstAidKindsOf} from '../firstAid';

const hurting = (order: string, family: string): Profile => ({
  ...WASP,
  order,
  family,
});
const NO_CAUSE: DangerCause = {
  kind: 'lookAlike',
  taxon: null,
  isPlainlyAdult: false,
  lookedLike: null,
};

describe('the kind that opens', () => {
  test.each([
    ['Hymenoptera', 'Formicidae', 'stings'],
    ['Hymenoptera', 'Pergidae', 'general'],
    ['Diptera', 'Culicidae', 'flies'],
    ['Hemiptera', 'Reduviidae', 'bugs'],
    ['Hemiptera', 'Cimicidae', 'fleas'],
    ['Siphonaptera', 'Pulicidae', 'fleas'],
    ['Lepidoptera', 'Saturniidae', 'caterpillars'],
    ['Coleoptera', 'Meloidae', 'beetles'],
    ['Coleoptera', 'Lucanidae', 'general'],
    ['Coleoptera', 'Coleoptera', 'beetles'],
    ['Hymenoptera', 'Hymenoptera', 'stings'],
    ['Diptera', 'Oestridae', 'general'],
    ['Psocodea', 'Pediculidae', 'general'],
    ['Phasmida', 'Pseudophasmatidae', 'beetles'],
  ])('%s, %s: %s', (order, family, kind) => {
    expect(firstAidKindsOf({profile: hurting(order, family)})).toEqual([kind]);
  });

  test('a moth opens the caterpillars only while it may be one', () => {
    const profile: Profile = {
      ...hurting('Lepidoptera', 'Notodontidae'),
      adult: {dangerLevel: 'harmless', dangerNote: null},
    };
    expect(firstAidKindsOf({profile})).toEqual(['caterpillars']);
    expect(firstAidKindsOf({profile, isPlainlyAdult: true})).toEqual([
      'general',
    ]);
  });

  test('what raised the warning comes first, and no kind twice', () => {
    const cause = {...NO_CAUSE, taxon: WASP};
    expect(firstAidKindsOf({profile: LADYBIRD, cause})).toEqual(['stings']);
    expect(firstAidKindsOf({profile: WASP, cause})).toEqual(['stings']);
    expect(
      firstAidKindsOf({profile: hurting('Diptera', 'Tabanidae'), cause}),
    ).toEqual(['stings', 'flies']);
  });

  test('an animal that is no insect opens all that it may be', () => {
    expect(firstAidKindsOf({lookedLike: 'spider-or-tick'})).toEqual([
      'ticks',
      'spiders',
    ]);
    expect(
      firstAidKindsOf({cause: {...NO_CAUSE, lookedLike: 'scorpion'}}),
    ).toEqual(['scorpions']);
    expect(firstAidKindsOf({lookedLike: 'centipede-or-millipede'})).toEqual([
      'scorpions',
      'beetles',
    ]);
  });

  test('with no clue, the general steps open', () => {
    expect(firstAidKindsOf({})).toEqual(['general']);
  });
});

test.each(['stings', 'bugs', 'caterpillars', 'beetles', 'general'] as const)(
  '%s, some of which spray or shed hairs, say what to do for an eye',
  kind => {
    expect(FIRST_AID_STEPS[kind]).toContain('eyes');
  },
);

describe('the emergency number', () => {
  test.each([
    ['Europe/London', 'en-GB', '999'],
    ['Europe/Paris', 'fr-FR', '112'],
    ['Europe/Amsterdam', 'nl_NL', '112'],
    ['Europe/Zurich', 'de-CH', '144'],
    ['Europe/Vienna', 'de-AT', '144'],
    ['Europe/Vaduz', 'de-LI', '144'],
    ['Europe/Oslo', 'nb-NO', '113'],
    ['America/Toronto', 'fr-CA', '911'],
    ['America/Buenos_Aires', 'es-AR', '911'],
    ['Asia/Calcutta', 'en-IN', '112'],
    ['Asia/Taipei', 'zh-Hant-TW', '119'],
    ['Australia/Sydney', 'en-AU', '000'],
    ['Europe/Paris', 'en-US', null],
    ['Europe/Dublin', 'en-GB', null],
    ['Europe/Berlin', 'de', null],
    ['America/Mexico_City', 'es-419', null],
    ['Europe/London', 'en-u-rg-gbzzzz', null],
    ['UTC', 'en-GB', null],
    ['Africa/Lagos', 'en-NG', null],
  ])('%s with %s: %s', (timeZone, locale, number) => {
    expect(emergencyNumberOf(timeZone, [locale])).toBe(number);
  });

  test('a later locale can agree too, as browsers list them', () => {
    expect(emergencyNumberOf('Europe/Berlin', ['de', 'de-DE'])).toBe('112');
  });

  test("no locale brings another country's number", () => {
    fc.assert(
      fc.property(
        fc.array(fc.stringMatching(/^[a-z]{2}-[A-Z]{2}$/)),
        locales => {
          expect(emergencyNumberOf('Europe/London', locales)).toBe(
            locales.some(locale => locale.endsWith('GB')) ? '999' : null,
          );
        },
      ),
      {seed: 1},
    );
  });
});

test.each(LANGUAGES)(
  '%s names no medicine, dose or number to call',
  language => {
    expect(JSON.stringify(firstAid[language])).not.toMatch(
      /histamin|paracetamol|ibuprof|cortiso|aspirin|\d\s?m[gl]\b|\d{3}/i,
    );
  },
);
