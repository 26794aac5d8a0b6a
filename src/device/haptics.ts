import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const haptics = {
  vibrate: (): void => void notificationAsync(NotificationFeedbackType.Success),
  /** The light click of a selection. */
  tick: (): void => void selectionAsync(),
};
