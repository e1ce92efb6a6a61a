import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = path.resolve('artifacts/screenshots');

const LAYOUT_DELAY_MS = 250;
const IMAGE_TIMEOUT_MS = 3000;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', language: 'zh-CN', width: 390, height: 844 },
  { name: 'dark', colorScheme: 'dark', language: 'zh-CN', width: 390, height: 844 },
  { name: 'english', colorScheme: 'dark', language: 'en', width: 390, height: 844 },
  { name: 'narrow', colorScheme: 'light', language: 'en', width: 320, height: 640 },
] as const;

// These rules concern keyboard focus and HTML's ARIA table, which a phone app does not have.
const BROWSER_ONLY_AXE_RULES = [
  'aria-allowed-attr',
  'aria-hidden-focus',
  'aria-prohibited-attr',
  'aria-required-parent',
  'scrollable-region-focusable',
];

type Variant = (typeof VARIANTS)[number];

function isVariantSelected({ name }: Variant): boolean {
  return process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true;
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.evaluate((language) => window.previewControls.setLanguage(language), variant.language);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const areImagesLoaded = () => Array.from(document.images).every((image) => image.complete);
  // A loading state holds its images back on purpose.
  await page.waitForFunction(areImagesLoaded, null, { timeout: IMAGE_TIMEOUT_MS }).catch(() => {});
}

async function expectNoAccessibilityViolations(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(BROWSER_ONLY_AXE_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `accessibility violations in ${name}`).toEqual([]);
}

/** Switches theme, language and size in the running app, so that one state yields every variant. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  await waitForImages(page);
  await expectNoAccessibilityViolations(page, name);
  for (const variant of VARIANTS.filter(isVariantSelected)) {
    await applyVariant(page, variant);
    const fileName = `${name}.${variant.name}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
  }
  await applyVariant(page, VARIANTS[0]);
  await page.evaluate(() => window.previewControls.setLanguage('system'));
}
