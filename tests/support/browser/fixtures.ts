import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, provideFixture, testInfo) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provideFixture(new PreviewApp(page, testInfo));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
