// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en/resources';
import { zhCN } from './zh-CN/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  resources: { en, 'zh-CN': zhCN },
  lng: 'zh-CN',
  fallbackLng: 'zh-CN',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
