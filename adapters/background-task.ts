import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/lib/ports/background';

const TASK_NAME = 'tallyday-sync';
/** The shortest interval that the platforms allow. */
const MINIMUM_INTERVAL_MIN = 15;

export const backgroundTask: BackgroundTask = {
  define(run) {
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
