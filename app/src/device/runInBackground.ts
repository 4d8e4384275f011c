import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync';
// The least that either system allows. It may wait much longer.
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system can start the app for this alone, with no screen. */
export function runInBackground(work: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
