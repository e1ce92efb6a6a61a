import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { i18n } from '@/locales/i18n';

import { mockServer, sentRequests } from '../mockServer';

configure({ asyncUtilTimeout: 15_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'bypass' }));

beforeEach(async () => {
  // A real server and socket update the app at any time, which act() cannot enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  mockServer.resetHandlers();
  sentRequests.length = 0;
  // The test device has no dialer or map app; the preset's default claims every app.
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

afterAll(() => mockServer.close());
