export const LANGUAGES = ['bn', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'bn';

/** Not translated: each language is offered under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = { bn: 'বাংলা', en: 'English' };

export function parseLanguage(languageCode: string | undefined): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? DEFAULT_LANGUAGE;
}
