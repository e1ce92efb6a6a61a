import { test as baseTest, expect } from '@playwright/test';

import { i18n } from '@/locales/i18n';
import { selectLanguage } from '@/locales/languages';

import { startTestServer } from '../testServer';
import { PreviewApp } from './PreviewApp';

export const test = baseTest.extend<{ app: PreviewApp }, { testServer: void }>({
  // A worker serves one project, so each language starts from the same seed data.
  testServer: [
    async ({ playwright: _playwright }, provideFixture) => {
      const stopTestServer = await startTestServer();
      await provideFixture();
      await stopTestServer();
    },
    { scope: 'worker', auto: true },
  ],

  app: async ({ page, locale }, provideFixture, testInfo) => {
    await i18n.changeLanguage(selectLanguage([new Intl.Locale(locale!).language]));
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provideFixture(new PreviewApp(page, testInfo));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
