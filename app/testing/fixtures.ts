import type {Candidate, InsectReply} from '../../contract';
import {afterReply} from '../rules/answers';
import {applyChange, EMPTY_LEDGER, type Ledger, OWN} from '../rules/ledger';
import {saveFind} from '../rules/saving';
import {newWaiting} from '../rules/waiting';

export const LADYBIRD: Candidate = {
  scientificName: 'Coccinella septempunctata',
  commonName: 'Seven-spot Ladybird',
  family: 'Coccinellidae',
  familyCommonName: 'Ladybirds',
  order: 'Coleoptera',
  orderCommonName: 'Beetles',
  description: 'It hunts greenfly on garden plants.',
  avgSizeMm: 6.5,
  sizeRangeMm: {min: 5, max: 8},
  sizeMeasure: 'bodyLength',
  habitatRegions: ['europe'],
  dangerLevel: 'harmless',
  dangerNote: null,
  colours: ['red', 'black'],
  rarity: 1,
  rarityIsEstimate: false,
  encyclopediaId: 'Q243241',
  profileLanguage: 'en',
  inherited: {},
  confidence: 0.9,
};

export const WASP: Candidate = {
  ...LADYBIRD,
  scientificName: 'Vespula vulgaris',
  commonName: 'Common Wasp',
  family: 'Vespidae',
  familyCommonName: 'Wasps',
  order: 'Hymenoptera',
  orderCommonName: 'Bees, wasps and ants',
  description: 'It builds paper nests.',
  avgSizeMm: 14,
  sizeRangeMm: {min: 11, max: 17},
  dangerLevel: 'caution',
  dangerNote: 'It can sting.',
  colours: ['yellow', 'black'],
  encyclopediaId: null,
};

export const HOVERFLIES: Candidate = {
  ...LADYBIRD,
  scientificName: 'Syrphidae',
  rank: 'family',
  commonName: 'Hoverflies',
  phrase: 'a hoverfly',
  family: 'Syrphidae',
  familyCommonName: 'Hoverflies',
  order: 'Diptera',
  orderCommonName: 'Flies',
};

export function replyOf(
  named: Candidate,
  fields: Partial<InsectReply> = {},
): InsectReply {
  return {
    ...named,
    isInsect: true,
    familyConfidence: 0.95,
    alternatives: [],
    worstDangerLevel: named.dangerLevel,
    worstDangerReason: null,
    sureGroup: null,
    lifeStage: 'adult',
    ...fields,
  };
}

export const NEW_LEDGER: Ledger = {
  ...EMPTY_LEDGER,
  user: {
    [OWN]: {
      id: 'ann',
      email: 'ann@example.com',
      languageCode: 'en',
      theme: 'system',
      locationEnabled: false,
      remindersEnabled: false,
      points: 0,
      createdAt: '2027-01-01T00:00:00.000Z',
    },
  },
};

export function withReadyPhoto(
  ledger: Ledger,
  id: string,
  reply: InsectReply,
  now: Date,
): Ledger {
  const photo = newWaiting({id, localPhotoUri: `photos/${id}.jpg`}, now);
  return applyChange(ledger, {
    waiting: {[id]: afterReply({...photo, photoKey: `key-${id}`}, reply)},
  });
}

export function afterSaving(
  ledger: Ledger,
  id: string,
  species: Candidate,
  now: Date,
  random = () => 0,
): Ledger {
  const ready = withReadyPhoto(ledger, id, replyOf(species), now);
  return applyChange(
    ready,
    saveFind(ready, {observationId: id}, now, random)!.change,
  );
}
