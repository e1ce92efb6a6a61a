import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '@/locales/i18n';
import { selectLanguage } from '@/locales/languages';
import { usePreferences } from '@/state/preferences';

/** Applies the chosen language, or else the device's. */
export function useLanguageSync(): void {
  const preference = usePreferences((preferences) => preferences.language);
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = preference === 'system' ? deviceLanguage : preference;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
