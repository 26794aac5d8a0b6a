import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'top-up-reminders';
const INTERVAL_MINUTES = 12 * 60;

/** Work that the system runs now and then while the app is closed. It may never run. */
export const topUpTask = {
  /** Must be called as the app's code loads, since the system may start it with no screen. */
  define: (work: () => Promise<void>): void =>
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  setWanted: (isWanted: boolean): Promise<void> =>
    isWanted ? registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(NAME),
};
