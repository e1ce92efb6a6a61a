import Constants from 'expo-constants';

/** The `extra` values of app.config.ts. */
export interface BuildConfig {
  apiUrl?: string;
  /** The server's port on Metro's host; used when `apiUrl` is unset. */
  apiPort?: string;
  sentryDsn?: string;
  hasGoogleMapsKey?: boolean;
}

export const buildConfig: BuildConfig = Constants.expoConfig?.extra ?? {};

export const appVersion = Constants.expoConfig?.version ?? '';
