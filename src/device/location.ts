import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Point } from '@/domain/prayer/place';
import { toPermission, type Permission } from './permission';

const FIX_TIMEOUT_MS = 30_000;
/** Below `High`, Android goes by Wi-Fi and masts, which it must look up online. iOS turns to satellites by itself. */
const ACCURACY = Platform.OS === 'android' ? Accuracy.High : Accuracy.Balanced;

async function lastKnown(maxAgeMs: number): Promise<Point | undefined> {
  return (await getLastKnownPositionAsync({ maxAge: Math.round(maxAgeMs) }).catch(() => null))?.coords;
}

export const location = {
  permission: async (): Promise<Permission> => toPermission(await getForegroundPermissionsAsync()),
  /** Whether the user agreed. */
  request: async (): Promise<boolean> => (await requestForegroundPermissionsAsync()).granted,
  /** A position that the system already has, if it is no older than this. */
  lastKnown,
  /** Undefined when location is switched off, or no fix comes. */
  current: (): Promise<Point | undefined> =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS);
      getCurrentPositionAsync({ accuracy: ACCURACY, mayShowUserSettingsDialog: false })
        .then(
          ({ coords }) => resolve(coords),
          () => resolve(undefined),
        )
        .finally(() => clearTimeout(timer));
    }),
};
