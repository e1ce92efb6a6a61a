import '@expo/metro-runtime';

import { App } from '@/App';
import { stackRoutes, tabRoutes } from '@/navigation/routes';
import { registerRootComponent } from 'expo';

import { previewAdapters } from './previewAdapters';
import { showSentCodes } from './sentCodeBanner';
import { applySwitchThumbColor } from './switchStyle';

const apiUrl =
  window.testApiUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;

window.screenNames = Object.keys({ ...tabRoutes, ...stackRoutes });

applySwitchThumbColor();
if (!window.testApiUrl) showSentCodes(apiUrl);

registerRootComponent(() => <App apiUrl={apiUrl} adapters={previewAdapters} />);
