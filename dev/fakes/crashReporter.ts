import type { CrashReporterAdapter } from '@/adapters/crashReporter';

export function createFakeCrashReporter() {
  const reporter = {
    isRunning: false,
    startCount: 0,
    reportedErrors: [] as unknown[],
    start() {
      reporter.isRunning = true;
      reporter.startCount += 1;
    },
    stop() {
      reporter.isRunning = false;
    },
    reportError(error: unknown) {
      if (reporter.isRunning) reporter.reportedErrors.push(error);
    },
  };
  return reporter satisfies CrashReporterAdapter;
}
