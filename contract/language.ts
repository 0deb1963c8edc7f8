import {z} from 'zod';

export const LANGUAGES = ['en', 'fr', 'es', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The language of a locale tag (`fr-CA`, `de_AT`), if it is one of ours. */
export function languageOf(locale: string): Language | undefined {
  const [primary] = locale.trim().toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === primary);
}

/** What a request may send as its language: any locale of a known one. */
export const requestedLanguageSchema = z
  .string()
  .max(35)
  .transform((locale, context): Language => {
    const language = languageOf(locale);
    if (!language) {
      context.addIssue({
        code: 'custom',
        message: `Unknown language. Known languages: ${LANGUAGES.join(', ')}.`,
      });
      return z.NEVER;
    }
    return language;
  });
