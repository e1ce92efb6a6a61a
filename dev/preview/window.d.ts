/** What the preview and the browser tests exchange through `window`. */
interface Window {
  /** Set by a test before the page loads. */
  testApiUrl?: string;
  /** Every registered screen. */
  screenNames: string[];
}
