/** Precedes a route's `path` in a deep link. app.config.ts registers the scheme. */
export const APP_LINK_PREFIX = 'zhenhao://';
