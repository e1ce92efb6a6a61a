import type { Language } from '@/locales/languages';

import { createDeviceStore } from './createDeviceStore';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  theme: 'system',
  language: 'system',
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
