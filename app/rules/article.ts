import type {Language} from '../../contract';

/** Wikidata forwards to the first of these Wikipedias that has the article. */
export function articleUrl(encyclopediaId: string, language: Language): string {
  const wikis = [...new Set([language, 'en'])].map(code => `${code}wiki`);
  return `https://www.wikidata.org/wiki/Special:GoToLinkedPage/${wikis.join(',')}/${encyclopediaId}`;
}
