import * as Expo from 'expo-notifications';
import { toPermission, type Permission } from './permission';

export type Sound = 'default' | 'silent';
export type Notification = Readonly<{
  id: string;
  at: number;
  title: string;
  body: string;
  link: string;
  sound: Sound;
}>;

Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // The notification and its channel decide on the sound. On Android, `false` would also hide the banner.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications = {
  comeWhenClosed: true,
  permission: async (): Promise<Permission> => toPermission(await Expo.getPermissionsAsync()),
  /** Whether the user agreed. Call `nameChannels` first, for Android. */
  request: async (): Promise<boolean> => (await Expo.requestPermissionsAsync()).granted,

  /** A channel's sound is fixed once it is made, so each sound has its own. Does nothing on iOS. */
  async nameChannels(names: Readonly<Record<Sound, string>>): Promise<void> {
    const importance = Expo.AndroidImportance.HIGH;
    await Expo.setNotificationChannelAsync('default', { name: names.default, importance });
    await Expo.setNotificationChannelAsync('silent', { name: names.silent, importance, sound: null });
  },

  /** Replaces a notification with the same id. */
  async schedule({ id, at, title, body, link, sound }: Notification): Promise<void> {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: sound === 'default',
        // iOS holds any other back during a Focus, such as Sleep at Fajr, or for the scheduled summary.
        interruptionLevel: 'timeSensitive',
        // iOS gives a date trigger back as an interval, so the time travels with the data.
        data: { at, link, sound },
      },
      trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: sound },
    });
  },
  cancel: (id: string): Promise<void> => Expo.cancelScheduledNotificationAsync(id),

  async scheduled(): Promise<Notification[]> {
    return (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      ...(content.data as Pick<Notification, 'at' | 'link' | 'sound'>),
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },

  /** Also reports the tap that launched the app. */
  onTap(open: (link: string) => void): () => void {
    function handle(response: Expo.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Expo.clearLastNotificationResponse();
      open(link);
    }
    handle(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
