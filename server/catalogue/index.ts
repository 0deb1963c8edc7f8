export {
  dangerLevelOf,
  dangerNoteOf,
  nearest,
  warningPhraseOf,
} from './inheritance';
export {type Catalogue, loadCatalogue} from './load';
export {profileOf} from './profile';
export {commonNameOf, type Group, type Species} from './taxonomy';
export {createTranslator, type Translator} from './translate';
