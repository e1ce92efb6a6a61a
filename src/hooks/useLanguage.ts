import { useTranslation } from 'react-i18next';

import type { Language } from '@/locales/languages';

/** Returns the language on screen. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? 'en' : 'zh-CN';
}
