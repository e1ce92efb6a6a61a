import { screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('the splash screen stays until the first screen is mounted', async () => {
  const wasHomeMounted: boolean[] = [];
  jest.mocked(hideSplashScreen).mockImplementation(() => {
    wasHomeMounted.push(screen.queryByRole('tab', { name: 'Home' }) !== null);
  });

  await renderApp();

  await waitFor(() => expect(wasHomeMounted).toEqual([true]));
});
