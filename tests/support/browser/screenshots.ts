import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Language } from '@/locales/languages';

export const SCREENSHOT_DIRECTORY = path.resolve('artifacts/screenshots');

const LAYOUT_DELAY_MS = 250;
const IMAGE_TIMEOUT_MS = 3000;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

const VARIANTS: Variant[] = [
  { name: 'light', colorScheme: 'light', language: 'zh-CN', ...DEFAULT_VIEWPORT },
  { name: 'dark', colorScheme: 'dark', language: 'zh-CN', ...DEFAULT_VIEWPORT },
  { name: 'english', colorScheme: 'dark', language: 'en', ...DEFAULT_VIEWPORT },
  { name: 'narrow', colorScheme: 'light', language: 'en', width: 320, height: 640 },
];

// These rules concern keyboard focus and HTML's ARIA table, which a phone app does not have.
const BROWSER_ONLY_AXE_RULES = [
  'aria-allowed-attr',
  'aria-hidden-focus',
  'aria-prohibited-attr',
  'aria-required-parent',
  'scrollable-region-focusable',
];

// The app translates these once, when they appear, so a language switch leaves them as they are.
const ONE_TIME_TEXT_SELECTOR = '[role=alert], [data-testid=confirm-dialog], [data-testid=toast]';
const CHINESE_PATTERN = /[\u4e00-\u9fff]/;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  language: Language;
  width: number;
  height: number;
}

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

async function hasOneTimeChineseText(page: Page, serverMessages: string[]): Promise<boolean> {
  const pageText = await page.locator('body').innerText();
  if (serverMessages.some((message) => pageText.includes(message))) return true;
  const filter = { visible: true, hasText: CHINESE_PATTERN };
  return (await page.locator(ONE_TIME_TEXT_SELECTOR).filter(filter).count()) > 0;
}

/** Returns the variants that the current state can show without mixing two languages. */
async function selectVariants(page: Page, serverMessages: string[]): Promise<Variant[]> {
  const variants = VARIANTS.filter(isVariantSelected);
  const isEnglishRun = await page.evaluate(() => navigator.language.startsWith('en'));
  if (isEnglishRun) return variants.filter(({ language }) => language === 'en');
  if (!(await hasOneTimeChineseText(page, serverMessages))) return variants;
  return variants
    .filter(({ name }) => name !== 'english')
    .map((variant) => ({ ...variant, language: 'zh-CN' }));
}

/**
 * Switches theme, language and size in the running app, so that one state yields every variant.
 * `serverMessages` are the messages of the error responses that the page has received.
 */
export async function captureVariants(page: Page, name: string, serverMessages: string[]) {
  await waitForImages(page);
  await expectNoAccessibilityViolations(page, name);
  for (const variant of await selectVariants(page, serverMessages)) {
    await applyVariant(page, variant);
    const fileName = `${name}.${variant.name}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await page.evaluate(() => window.previewControls.setLanguage('system'));
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
