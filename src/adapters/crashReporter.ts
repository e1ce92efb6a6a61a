import * as Sentry from '@sentry/react-native';

import { buildConfig } from '@/constants/buildConfig';

export interface CrashReporterAdapter {
  start(): void;
  stop(): void;
  /** Discards `error` unless the reporter is started. */
  reportError(error: unknown): void;
}

function initializeSentry(): void {
  if (!buildConfig.sentryDsn) return;
  Sentry.init({
    dsn: buildConfig.sentryDsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs contain request URLs and touched labels, so search text and names.
    maxBreadcrumbs: 0,
    // The SDK merges the native user and breadcrumbs into an event despite the options above.
    beforeSend: (event) => ({
      ...event,
      user: undefined,
      request: undefined,
      breadcrumbs: undefined,
    }),
  });
}

// Sentry.close() ends the native SDK only after a flush, which would undo an init() in between.
let lastTransition = Promise.resolve();

export const nativeCrashReporter: CrashReporterAdapter = {
  start() {
    lastTransition = lastTransition.then(initializeSentry);
  },
  stop() {
    lastTransition = lastTransition.then(Sentry.close);
  },
  reportError(error) {
    Sentry.captureException(error);
  },
};
