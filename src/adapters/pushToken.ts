import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushTokenAdapter {
  getPushToken(): Promise<PushToken>;
}

const INSTALLATION_ID_KEY = 'installation-id';

/** The app links no push vendor's SDK, so the token is a random installation ID. */
export const nativePushToken: PushTokenAdapter = {
  async getPushToken() {
    const token = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(INSTALLATION_ID_KEY, token);
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
};
