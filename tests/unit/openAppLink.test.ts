import { canOpenURL, openURL } from 'expo-linking';

import { openAppLink } from '@/adapters/openAppLink';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));

const LINK = 'tel:13900001234';

test('a link that opens is handled', async () => {
  jest.mocked(openURL).mockResolvedValue(true);

  expect(await openAppLink(LINK)).toBe(true);
});

describe('after openURL rejects', () => {
  beforeEach(() => void jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL')));

  test('a link whose prompt the user cancelled is handled', async () => {
    jest.mocked(canOpenURL).mockResolvedValue(true);

    expect(await openAppLink(LINK)).toBe(true);
  });

  test('a link without an app is unhandled', async () => {
    jest.mocked(canOpenURL).mockResolvedValue(false);

    expect(await openAppLink(LINK)).toBe(false);
  });

  test('a scheme that the build does not declare is unhandled', async () => {
    jest.mocked(canOpenURL).mockRejectedValue(new Error('Add tel to LSApplicationQueriesSchemes'));

    expect(await openAppLink(LINK)).toBe(false);
  });
});
