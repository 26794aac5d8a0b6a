import { act, cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { dropTimers } from './app-timers';
import { FAKED_ADAPTERS } from './device-fakes';

/** These stay loaded through a restart: the renderer, and the fake device with what it stores. */
const LASTING = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native',
  'react-native/Libraries/EventEmitter/RCTDeviceEventEmitter',
  'expo',
  'expo-router',
  'expo-router/js-tabs',
  'expo-sqlite',
  'react-native-gesture-handler',
  'react-native-safe-area-context',
  'react-native-svg',
  '@legendapp/list/react-native',
  '@lingui/core',
  ...FAKED_ADAPTERS,
];

const FRAME_MS = 16;

/** Lets five frames pass, and pending promises, such as database writes and lazy modules, run out. */
export async function settle() {
  const { setImmediate } = jest.requireActual('node:timers/promises');
  for (let frame = 0; frame < 5; frame++) {
    await act(async () => {
      jest.advanceTimersByTime(FRAME_MS);
      await setImmediate();
    });
  }
}

/** Lets this much of the app's time pass. Its runners start within the first second. */
export async function pass(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await settle();
}

/** Presses the last control of this name, since a notice or a sheet comes after the screen beneath it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

/** Opens the whole app at a link, on the modules that the test file has imported. */
export async function renderApp(url = '/') {
  const app = await renderAsync(<ExpoRoot context={getMockContext('src/app')} location={url} />);
  await settle();
  return app;
}

/** Ends the app and opens it anew, with nothing but what it stored. The test file's imports of services go stale. */
export async function restartApp(url = '/') {
  await cleanupAsync();
  dropTimers();
  const loaded = LASTING.map((name) => [name, require(name)]);
  jest.resetModules();
  for (const [name, instance] of loaded) jest.doMock(name, () => instance);
  delete globalThis.__JOTAI_DEFAULT_STORE__;
  return renderApp(url);
}

/** `restartApp` with an empty database and no stored values. */
export async function reinstallApp(url = '/') {
  await settle();
  require('expo-sqlite').databases.clear();
  require('@/device/quick-store').stored.clear();
  return restartApp(url);
}
