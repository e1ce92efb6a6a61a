import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

// The headless shell starts a page faster than the full browser.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own build. */
function findChromium(): string | undefined {
  const directories = String(process.env.PATH).split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

function createScreenshotProject(name: string, locale: string) {
  const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);
  // Chromium applies `text-size-adjust`, which emulates a large system font, only with `isMobile`.
  const use = { locale, deviceScaleFactor, isMobile: true };
  return { name, testDir: 'tests/screenshots', testMatch: '*.spec.ts', use };
}

export default defineConfig({
  globalSetup: './tests/support/browser/globalSetup.ts',
  outputDir: 'artifacts/playwright',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 1,
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser', use: { locale: 'en-US' } },
    createScreenshotProject('screenshots-chinese', 'zh-CN'),
    createScreenshotProject('screenshots-english', 'en-US'),
    {
      name: 'screenshots-coverage',
      testDir: 'tests/screenshots',
      testMatch: 'coverage.check.ts',
      dependencies: ['screenshots-chinese', 'screenshots-english'],
    },
  ],
});
