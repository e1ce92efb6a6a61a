import type { Page } from '@playwright/test';

import type { FakeLocationState } from '../../../dev/fakes/location';

/** Call these before the app opens. */
export async function setLocationState(page: Page, state: Partial<FakeLocationState>) {
  await page.addInitScript((value) => (window.testLocation = value), state);
}

export async function removeMap(page: Page) {
  await page.addInitScript(() => (window.testHasMap = false));
}
