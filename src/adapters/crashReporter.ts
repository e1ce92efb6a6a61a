import * as Sentry from '@sentry/react-native';

import { buildConfig } from '@/constants/buildConfig';

export interface CrashReporterAdapter {
  start(): void;
  stop(): void;
  /** Discards `error` unless the reporter is started. */
  reportError(error: unknown): void;
}

export const nativeCrashReporter: CrashReporterAdapter = {
  start() {
    if (!buildConfig.sentryDsn) return;
    Sentry.init({
      dsn: buildConfig.sentryDsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Breadcrumbs contain request URLs and touched labels, so search text and names.
      maxBreadcrumbs: 0,
      beforeSend: (event) => ({ ...event, user: undefined, request: undefined }),
    });
  },
  stop() {
    void Sentry.close();
  },
  reportError(error) {
    Sentry.captureException(error);
  },
};
