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

export interface Wordings {
  main: Wording;
  extended: Wording;
  look?: Wording;
  larva?: Wording;
  group?: Wording;
  /** Only a scout is asked about these two. */
  animal?: Wording;
  subject?: Wording;
}

export function caption({latin, name, phrase}: Facts): string {
  return `a photo of ${latin}${name ? ` (${name})` : ''}, ${phrase}.`;
}

/** As specimens and naturalists' photos are labelled. */
export function specimenLabel({latin, lineage = ''}: Facts): string {
  const [order, family] = lineage.split(' ').slice(3);
  return `${latin} - ${order}: ${family}`;
}

export function portrait({latin, name, form, look}: Facts): string | undefined {
  return look && `${name ?? latin}${form ? `, ${form}` : ''}: ${look}`;
}
