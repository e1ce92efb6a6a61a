import path from 'node:path';

import { expect, type Locator, type Page, type TestInfo } from '@playwright/test';

import { createStoredState, SESSION_TOKEN_KEY, type DeviceOptions } from '../storedState';
import { getTestApiUrl } from '../testApi';
import { selectText } from './language';
import { captureVariants } from './screenshots';

type Role = Parameters<Page['getByRole']>[0];

// An iPhone's status bar and home indicator.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const UNAVAILABLE_MESSAGE = {
  'zh-CN': '服务暂时不可用，请稍后重试',
  en: 'The service is unavailable for now. Please try again shortly.',
};

/**
 * Chromium drops a media query's change event if `matches` is read before the event is sent, and
 * react-native-web reads it on each render. Reading from a separate list keeps every theme change.
 */
function preserveMediaQueryEvents(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', {
      configurable: true,
      get: () => matchMedia(query).matches,
    });
}

/** Drives the browser preview. Its locators skip covered screens, which stay in the DOM. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    private readonly testInfo: TestInfo,
  ) {}

  /** Launches the app on a fresh device at a deep link's path, such as "me" or "" for Home. */
  async open(linkPath = '', options: DeviceOptions = {}): Promise<void> {
    const previewUrl = process.env.TEST_PREVIEW_URL;
    const entries = createStoredState(options);
    if (options.user) entries.push([SESSION_TOKEN_KEY, options.user.token]);

    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.addInitScript((apiUrl) => (window.testApiUrl = apiUrl), getTestApiUrl());
    await this.page.addInitScript(preserveMediaQueryEvents);
    // A static file of the same origin gives access to storage before the app runs.
    await this.page.goto(`${previewUrl}/metadata.json`);
    await this.page.evaluate((storedEntries) => {
      localStorage.clear();
      storedEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, entries);
    await this.page.goto(`${previewUrl}/${linkPath}`);
  }

  getByRole(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.getByRole(role, name).click();
  }

  fillField(label: string | RegExp, text: string): Promise<void> {
    return this.getByRole('textbox', label).fill(text);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.context().setOffline(!isOnline);
  }

  /** Answers requests to the API path `apiPath` (a glob) with `json`. */
  async stubRequests(apiPath: string, json: unknown, status = 200): Promise<void> {
    await this.page.route(this.matchApiPath(apiPath), (route) =>
      route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  }

  /** For the error state. */
  failRequests(apiPath: string, status = 503, message = selectText(UNAVAILABLE_MESSAGE)) {
    return this.stubRequests(apiPath, { code: 'unavailable', message }, status);
  }

  /** Leaves requests unanswered, for the loading and submitting states. */
  async holdRequests(apiPath: string): Promise<void> {
    await this.page.route(this.matchApiPath(apiPath), () => {});
  }

  /** Saves the current screen as "<area>/<Screen>-<state>.<variant>.png" and scans it with axe. */
  async capture(state: string): Promise<void> {
    const area = path.basename(this.testInfo.file).split('.')[0];
    // React Navigation sets the document's title to the focused route's name.
    const name = `${area}/${await this.page.title()}-${state}`;
    await captureVariants(this.page, name);
  }

  /** Waits until `text` is visible, then captures the screen. */
  async captureWithText(text: string | RegExp, state: string): Promise<void> {
    await expect(this.getByText(text).first()).toBeVisible();
    await this.capture(state);
  }

  private matchApiPath(apiPath: string): string {
    return `${getTestApiUrl()}${apiPath}{,\\?**}`;
  }
}
