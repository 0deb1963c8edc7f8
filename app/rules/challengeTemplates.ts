import type {Challenge} from './records';

export type Template = Pick<Challenge, 'kind' | 'target'>;

const ANY_NEW: Template = {kind: 'anyNew', target: 'anyNew'};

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
    {kind: 'family', target: 'Pieridae'},
    {kind: 'family', target: 'Acrididae'},
    {kind: 'order', target: 'Odonata'},
    {kind: 'colour', target: 'blue'},
    {kind: 'colour', target: 'white'},
  ],
};
