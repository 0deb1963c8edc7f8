export {
  adultDangerNoteOf,
  adultDangerOf,
  dangerLevelOf,
  dangerNoteOf,
  warningPhraseOf,
} from './danger';
export {nearest, rangeOf} from './inheritance';
export {type Catalogue, loadCatalogue} from './load';
export {profileOf} from './profile';
export {commonNameOf, type Group, type Species, type Taxon} from './taxonomy';
export {createTranslator, type Translator} from './translate';
export {Search} from './search/Search';
