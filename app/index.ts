import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createRealDevice } from './src/device/createRealDevice';
import { runInBackground } from './src/device/runInBackground';
import { syncInBackground } from './src/syncInBackground';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error("Build the app with EXPO_PUBLIC_SERVER_URL set to the server's address");
}

const device = createRealDevice(serverUrl);
void runInBackground(() => syncInBackground(device));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { device }));
