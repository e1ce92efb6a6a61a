import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { i18n } from '@/locales/i18n';

import { mockServer, sentRequests } from '../mockServer';

configure({ asyncUtilTimeout: 15_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'bypass' }));

beforeEach(async () => {
  mockServer.resetHandlers();
  sentRequests.length = 0;
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

afterAll(() => mockServer.close());
