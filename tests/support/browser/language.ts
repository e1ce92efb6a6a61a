import { i18n } from '@/locales/i18n';
import type { Language } from '@/locales/languages';

/** Returns the app's text in the language of the running project. Call it inside a test. */
export const t = i18n.t;

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** Returns the running project's version of a text that the server writes. */
export function selectText(translations: Record<Language, string>): string {
  return translations[getLanguage()];
}
