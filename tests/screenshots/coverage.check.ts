import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../support/browser/fixtures';
import { SCREENSHOT_DIRECTORY } from '../support/browser/screenshots';

test('every registered screen has a screenshot', async ({ app, page }) => {
  await app.open();
  const screenNames = await page.evaluate(() => window.screenNames);
  const files = readdirSync(SCREENSHOT_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const capturedNames = new Set(files.map((file) => path.basename(file).split('-')[0]));

  expect(screenNames.filter((name) => !capturedNames.has(name))).toEqual([]);
});
