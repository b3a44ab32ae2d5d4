import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runTask(work) {
  backgroundTask.define(work);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test('completed work is reported as Success', async () => {
  expect(await runTask(() => Promise.resolve())).toBe(BackgroundTaskResult.Success);
});

test('rejected work is reported as Failed', async () => {
  expect(await runTask(() => Promise.reject(new Error('network')))).toBe(
    BackgroundTaskResult.Failed,
  );
});
