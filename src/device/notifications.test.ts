import * as Expo from 'expo-notifications';
import { notifications } from './notifications';

jest.unmock('./notifications');
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({ notification: { request: { content: { data: { link: '/prayer' } } } } }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('a silent reminder goes to the silent channel, under its own id, and is not held back by a Focus', async () => {
  await notifications.schedule({ id: 'a', at: 5000, title: 'Fajr', body: '', link: '/prayer', sound: 'silent' });
  expect(Expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: expect.objectContaining({ sound: false, interruptionLevel: 'timeSensitive' }),
    trigger: { type: 'date', date: 5000, channelId: 'silent' },
  });
});

test('the tap that launched the app opens its link, and is then forgotten', () => {
  const open = jest.fn();
  notifications.onTap(open);
  expect(open.mock.calls).toEqual([['/prayer']]);
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();
});
