// Exports the iOS and Android bundles and checks their contents and the app's permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/native';
const PLATFORMS = ['ios', 'android'];

// Sentry, in node_modules, has directories named "dev" and "tests" too, so only the root counts.
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests)\//;

// hermesc ships for macOS, Windows and x86-64 Linux only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

function runExpo(...commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    encoding: 'utf8',
    env: {
      API_URL: 'https://api.example.com',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

function checkPermissions(): void {
  const config: IntrospectedConfig = JSON.parse(
    runExpo('config', '--type', 'introspect', '--json'),
  );
  const { ios, android } = config._internal.modResults;
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) => /UsageDescription$/.test(key));
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);

  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log('permissions: as expected');
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  assert(bundleName, `${directory} has no bundle`);
  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert(sources.includes('/src/App.tsx'), `the ${platform} source map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${megabytes} MB of ${format}, ${sources.length} modules, none from dev/`,
  );
}

checkPermissions();
runExpo(
  'export',
  '--source-maps',
  'true',
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--output-dir',
  OUTPUT_DIRECTORY,
);
PLATFORMS.forEach(checkBundle);
