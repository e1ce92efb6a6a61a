import type { LanguagePreference } from '@/state/preferences';

/** What the browser tests can reach of the preview, through `window`. */
declare global {
  interface Window {
    /** Set by a test before the page loads. */
    testApiUrl?: string;
    previewControls: {
      screenNames: string[];
      setLanguage(language: LanguagePreference): void;
    };
  }
}
