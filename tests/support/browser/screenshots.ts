import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Language } from '@/locales/languages';

import { getLanguage } from './language';

export const SCREENSHOT_DIRECTORY = path.resolve('artifacts/screenshots');

const LAYOUT_DELAY_MS = 250;
const IMAGE_TIMEOUT_MS = 3000;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale?: number;
}

/** A test continues in its language's first variant, which is also the one that axe scans. */
const VARIANTS: Record<Language, [Variant, ...Variant[]]> = {
  'zh-CN': [
    { name: 'light', colorScheme: 'light', ...DEFAULT_VIEWPORT },
    { name: 'dark', colorScheme: 'dark', ...DEFAULT_VIEWPORT },
    { name: 'large', colorScheme: 'light', width: 344, height: 760, fontScale: 1.3 },
  ],
  en: [
    { name: 'english', colorScheme: 'dark', ...DEFAULT_VIEWPORT },
    { name: 'narrow', colorScheme: 'light', width: 320, height: 640 },
  ],
};

// These rules concern keyboard focus and HTML's ARIA table, which a phone app does not have.
const BROWSER_ONLY_AXE_RULES = [
  'aria-allowed-attr',
  'aria-hidden-focus',
  'aria-prohibited-attr',
  'aria-required-parent',
  'scrollable-region-focusable',
];

/** Scales text as the system font setting does. Icons are glyphs, which a phone does not scale. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  const css = `html { text-size-adjust: ${fontScale * 100}% }
    [style*="ionicons"] { text-size-adjust: 100% }`;
  await page.addStyleTag({ content: css });
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await setFontScale(page, variant.fontScale ?? 1);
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

/** Switches theme, size and font scale in the running app, so that one state yields each variant. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  await waitForImages(page);
  const variants = VARIANTS[getLanguage()];
  for (const variant of variants) {
    await applyVariant(page, variant);
    const fileName = `${name}.${variant.name}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
  }
  await applyVariant(page, variants[0]);
  await expectNoAccessibilityViolations(page, name);
}
