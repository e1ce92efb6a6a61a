import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Sentry from '@sentry/react-native';

import { nativeCrashReporter } from '@/adapters/crashReporter';
import { buildConfig } from '@/constants/buildConfig';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), close: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  buildConfig.sentryDsn = 'https://key@sentry.test/1';
});

test('a build without SENTRY_DSN never starts Sentry', async () => {
  buildConfig.sentryDsn = undefined;

  nativeCrashReporter.start();
  await flushPromises();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an event leaves without user, request and breadcrumbs', async () => {
  nativeCrashReporter.start();
  await flushPromises();
  const event: Sentry.ErrorEvent = {
    type: undefined,
    message: 'render failed',
    user: { id: 'installation' },
    request: { url: '/listings?q=车工' },
    breadcrumbs: [{ message: '13800000001' }],
  };

  const sentEvent = jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend?.(event, {});

  expect(sentEvent).toEqual({ message: 'render failed' });
});

test('a restart waits until the previous client has closed', async () => {
  let finishClosing = () => {};
  jest.mocked(Sentry.close).mockReturnValue(new Promise((resolve) => (finishClosing = resolve)));

  nativeCrashReporter.stop();
  nativeCrashReporter.start();
  await flushPromises();
  expect(Sentry.init).not.toHaveBeenCalled();

  finishClosing();
  await flushPromises();
  expect(Sentry.init).toHaveBeenCalledTimes(1);
});
