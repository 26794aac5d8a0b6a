import { topUpTask } from './device/top-up-task';

topUpTask.define(async () => {
  const { reschedule } = await import('./services/reminders/scheduler');
  await reschedule();
});
