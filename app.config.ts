import type { ExpoConfig } from 'expo/config';

import type { BuildConfig } from './src/constants/buildConfig';

const { API_URL, PORT, SENTRY_DSN, GOOGLE_MAPS_ANDROID_API_KEY, NODE_ENV } = process.env;

if (NODE_ENV === 'production' && API_URL && !API_URL.startsWith('https://')) {
  throw new Error(`API_URL must start with https:// in a release build, got "${API_URL}"`);
}

const extra: BuildConfig = {
  apiUrl: API_URL,
  apiPort: PORT ?? '8080',
  sentryDsn: SENTRY_DSN,
  hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
};

const chineseInfoPlist = {
  CFBundleDisplayName: '镇好',
  NSCameraUsageDescription: '用于拍摄要发布的照片。',
  NSPhotoLibraryUsageDescription: '用于选择要发布的照片。',
  NSMicrophoneUsageDescription: '用于把你说的话转成文字。',
  NSLocationWhenInUseUsageDescription: '用于在地图上选位置，以及按距离排列快递网点。',
};

const englishInfoPlist: typeof chineseInfoPlist = {
  CFBundleDisplayName: 'Zhenhao',
  NSCameraUsageDescription: 'To take photos for your posts.',
  NSPhotoLibraryUsageDescription: 'To choose photos for your posts.',
  NSMicrophoneUsageDescription: 'To turn what you say into text.',
  NSLocationWhenInUseUsageDescription: 'To pick a place on the map and sort couriers by distance.',
};

const config: ExpoConfig = {
  name: '镇好',
  slug: 'zhenhao',
  scheme: 'zhenhao',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra,
  locales: {
    'zh-Hans': { ios: chineseInfoPlist },
    en: { ios: englishInfoPlist, android: { app_name: 'Zhenhao' } },
  },
  ios: {
    bundleIdentifier: 'cn.zhenhao.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['tel', 'maps', 'iosamap', 'baidumap'],
    },
  },
  android: {
    package: 'cn.zhenhao.app',
    // A backup would copy drafts and cached account data off the device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#6A35E0' },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F4F4F9',
        dark: { backgroundColor: '#12161D' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: chineseInfoPlist.NSCameraUsageDescription,
        photosPermission: chineseInfoPlist.NSPhotoLibraryUsageDescription,
        microphonePermission: chineseInfoPlist.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: chineseInfoPlist.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: chineseInfoPlist.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
    '@maplibre/maplibre-react-native',
    'expo-localization',
  ],
};

export default config;
