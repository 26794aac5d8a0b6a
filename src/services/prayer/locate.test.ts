import * as Expo from 'expo-location';
import { Platform } from 'react-native';
import { locate } from './locate';
import { getPlace } from './place';

jest.unmock('@/device/location');
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));

const CAIRO = { latitude: 30.04, longitude: 31.24 };
const LAHORE = { latitude: 31.55, longitude: 74.34 };

// PermissionsService.kt keeps `canAskAgain` false until the next request, whatever the system would do.
test('locating asks the system although Expo says that it cannot ask again', async () => {
  Expo.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  Expo.getCurrentPositionAsync.mockResolvedValue({ coords: CAIRO });
  await locate();
  expect(getPlace()).toMatchObject(CAIRO);
});

// LocationHelpers.kt gives PRIORITY_HIGH_ACCURACY, which switches GPS on, only from `High` upwards.
test('a phone without a network is located by satellite', async () => {
  Expo.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Expo.getCurrentPositionAsync.mockImplementation(async ({ accuracy }) => {
    if (Platform.OS === 'android' && accuracy < Expo.Accuracy.High) throw new Error('Current location is unavailable.');
    return { coords: LAHORE };
  });
  await locate();
  expect(getPlace()).toMatchObject(LAHORE);
});
