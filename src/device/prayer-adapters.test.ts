import * as Expo from 'expo-notifications';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';
import { compass } from './compass';
import { notifications } from './notifications';

jest.unmock('./compass');
jest.unmock('./notifications');
jest.mock('expo-sensors', () => {
  const sensor = () => ({ setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) });
  return { Accelerometer: sensor(), Magnetometer: sensor(), DeviceMotion: sensor() };
});
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({ notification: { request: { content: { data: { link: '/prayer' } } } } }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('a phone lying face up, with north to its left, is flat and points east', () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844 });
  const report = jest.fn();
  compass.watch(report);
  Accelerometer.addListener.mock.calls[0][0]({ x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 1 });
  Magnetometer.addListener.mock.calls[0][0]({ x: -30, y: 0, z: -40 });
  expect(report).toHaveBeenCalledWith({ magneticHeading: 90, tilt: 0, fieldMicrotesla: 50, isTurnUnknown: false });
});

test('a silent reminder goes to the silent channel, under its own id', async () => {
  await notifications.schedule({ id: 'a', at: 5000, title: 'Fajr', body: '', link: '/prayer', sound: 'silent' });
  expect(Expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: expect.objectContaining({ sound: false }),
    trigger: { type: 'date', date: 5000, channelId: 'silent' },
  });
});

test('the tap that launched the app opens its link, and is then forgotten', () => {
  const open = jest.fn();
  notifications.onTap(open);
  expect(open.mock.calls).toEqual([['/prayer']]);
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();
});
