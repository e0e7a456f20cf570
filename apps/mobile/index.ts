/** The production entry point: hands the device's real modules to the app. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceModules } from './src/platform/device/deviceModules';
import type { Platform } from './src/platform/platform';
import { createHttpApi } from './src/services/httpApi';
import { createSocketChannel } from './src/services/socketChannel';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');

const platform: Platform = {
  ...createDeviceModules(apiUrl),
  createApi: (options) => createHttpApi(apiUrl, options),
  channel: createSocketChannel(apiUrl),
};

preventAutoHideAsync().catch((error: unknown) =>
  platform.crashReporter.recordError(error, 'hold splash screen'),
);
registerRootComponent(() => createElement(App, { platform }));
