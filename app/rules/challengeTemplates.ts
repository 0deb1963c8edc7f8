import type {Challenge} from './records';

export type Template = Pick<Challenge, 'kind' | 'target'>;

const ANY_NEW: Template = {kind: 'anyNew', target: 'anyNew'};
const BUTTERFLIES: Template = {kind: 'family', target: 'Papilionoidea'};
// Everyday words draw no agreed line between grasshoppers and bush crickets.
const GRASSHOPPERS: Template = {kind: 'order', target: 'Orthoptera'};

const BUTTERFLY_FAMILIES = [
  'Hesperiidae',
  'Lycaenidae',
  'Nymphalidae',
  'Papilionidae',
  'Pieridae',
  'Riodinidae',
];

// Every target is common, widespread and safe to look for. That leaves out
// bees, wasps and ants, their mimics, and their colours.
export const TEMPLATES: Record<Challenge['period'], Template[]> = {
  daily: [
    {kind: 'colour', target: 'red'},
    {kind: 'colour', target: 'green'},
    {kind: 'colour', target: 'brown'},
    {kind: 'order', target: 'Coleoptera'},
    {kind: 'order', target: 'Diptera'},
    {kind: 'order', target: 'Lepidoptera'},
    ANY_NEW,
  ],
  weekly: [
    {kind: 'family', target: 'Coccinellidae'},
    BUTTERFLIES,
    GRASSHOPPERS,
    {kind: 'order', target: 'Odonata'},
    {kind: 'colour', target: 'blue'},
    {kind: 'colour', target: 'white'},
    {kind: 'colour', target: 'grey'},
  ],
};

/** Targets in stored challenges that no child could tell from their kin. */
const WIDENED: Partial<Record<string, Template>> = {
  Pieridae: BUTTERFLIES,
  Acrididae: GRASSHOPPERS,
};

/** What a challenge asks for. Its title and its rule both go by this. */
export function templateOf({kind, target}: Template): Template {
  return WIDENED[target] ?? {kind, target};
}

export function familiesOf(target: string): string[] {
  return target === BUTTERFLIES.target ? BUTTERFLY_FAMILIES : [target];
}
