import {BIOCLIP_2, SIGLIP_2} from '../recogniser';

/** What a wording may say of a taxon or of any other subject. */
export interface Facts {
  latin?: string;
  /** From the kingdom down, as BioCLIP was taught. */
  lineage?: string;
  /** The English name of a species. */
  name?: string;
  /** What kind of thing it is: "a hoverfly". */
  phrase?: string;
  look?: string;
  /** Which adults have that look: "female", "underside". */
  form?: string;
  /** "caterpillar" or "larva". */
  young?: string;
}

/** Wordings that need a missing fact are left out. */
type Wording = (facts: Facts) => (string | undefined)[];

export type Wordings = Record<
  'main' | 'extended' | 'look' | 'larva' | 'group' | 'animal' | 'subject',
  Wording
>;

function taxonomic({lineage, name}: Facts): string[] {
  return [`a photo of ${lineage}${name ? ` with common name ${name}` : ''}.`];
}

const FOR_BIOCLIP: Wordings = {
  main: taxonomic,
  extended: taxonomic,
  animal: taxonomic,
  look: () => [],
  group: () => [],
  larva: ({lineage, young}) => taxonomic({lineage: `${lineage} ${young}`}),
  subject: ({lineage, phrase}) =>
    lineage
      ? taxonomic({lineage, name: phrase?.replace(/^an? /, '')})
      : [`a photo of ${phrase}.`],
};

function caption({latin, name, phrase}: Facts): string {
  return `a photo of ${latin}${name ? ` (${name})` : ''}, ${phrase}.`;
}

/** As specimens and naturalists' photos are labelled. */
function specimenLabel({latin, lineage = ''}: Facts): string {
  const [order, family] = lineage.split(' ').slice(3);
  return `${latin} - ${order}: ${family}`;
}

function portrait({latin, name, form, look}: Facts): string | undefined {
  return look && `${name ?? latin}${form ? `, ${form}` : ''}: ${look}`;
}

const FOR_SIGLIP: Wordings = {
  main: facts => [
    facts.latin,
    caption(facts),
    facts.name && `a photo of a ${facts.name}.`,
    specimenLabel(facts),
  ],
  // A vector of its own for each of their looks would cost memory, for no gain.
  extended: facts => [caption(facts), specimenLabel(facts), portrait(facts)],
  animal: facts => [caption(facts), specimenLabel(facts)],
  look: facts => [portrait(facts)],
  group: ({latin, phrase, look}) => [
    latin,
    phrase && `a photo of ${phrase}.`,
    look && `${phrase ?? latin}: ${look}`,
  ],
  larva: ({latin, name, young, look}) => [`${name ?? latin} ${young}: ${look}`],
  subject: ({phrase}) => [`a photo of ${phrase}.`],
};

export const WORDINGS: Record<string, Wordings> = {
  [BIOCLIP_2.id]: FOR_BIOCLIP,
  [SIGLIP_2.id]: FOR_SIGLIP,
};
