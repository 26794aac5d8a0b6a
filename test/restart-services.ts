import { dropTimers } from './app-timers';
import { FAKED_ADAPTERS } from './device-fakes';

const LASTING = [
  'react',
  'react-native',
  'expo',
  'expo-router',
  'expo-sqlite',
  '@lingui/core',
  'valibot',
  ...FAKED_ADAPTERS,
];

/** `restartApp` without the screens, which is quick enough to do a hundred times. */
export function restartServices() {
  require('expo-sqlite').killProcess();
  dropTimers();
  const loaded = LASTING.map((name) => [name, require(name)]);
  jest.resetModules();
  for (const [name, instance] of loaded) jest.doMock(name, () => instance);
  delete globalThis.__JOTAI_DEFAULT_STORE__;
}

export function wipeServices() {
  restartServices();
  require('expo-sqlite').databases.clear();
  require('@/device/quick-store').stored.clear();
}
