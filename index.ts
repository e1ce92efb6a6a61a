import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { nativeAdapters } from '@/adapters/nativeAdapters';
import { App } from '@/App';
import { buildConfig } from '@/constants/buildConfig';
import { resolveApiUrl } from '@/lib/apiUrl';

const apiUrl = resolveApiUrl(buildConfig, Constants.expoConfig?.hostUri);

registerRootComponent(() => createElement(App, { apiUrl, adapters: nativeAdapters }));
