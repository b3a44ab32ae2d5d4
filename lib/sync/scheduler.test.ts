import { createFakePorts } from '@/dev/fakes';
import { insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { ApiError } from '@/lib/api/api-error';
import { clients } from '@/lib/db/schema/clients';

import { startSyncScheduler } from './scheduler';

let store, ports, runSync, stopScheduler;

beforeEach(async () => {
  store = await openTestStore();
  ports = createFakePorts();
  runSync = jest.fn().mockResolvedValue();
  jest.useFakeTimers();
  stopScheduler = startSyncScheduler(store, runSync, ports);
  await jest.advanceTimersByTimeAsync(0);
  runSync.mockClear();
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['a write', () => insertRow(store, clients, { name: 'Ana' })],
  ['a reconnect', () => ports.network.reconnectEvents.emit()],
  ['a return to the foreground', () => ports.appLifecycle.foregroundEvents.emit()],
])('%s starts a sync', async (_name, trigger) => {
  await trigger();
  await jest.advanceTimersByTimeAsync(500);

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('syncs every 20 seconds in the foreground', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runSync).toHaveBeenCalledTimes(3);
});

test('stops polling in the background', async () => {
  ports.appLifecycle.isActive = false;

  await jest.advanceTimersByTimeAsync(600_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('doubles the delay after each failure', async () => {
  const attemptTimes = [];
  jest.spyOn(Math, 'random').mockReturnValue(1);
  runSync.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new ApiError('network');
  });

  await jest.advanceTimersByTimeAsync(35_000);

  expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2_000, 6_000, 14_000]);
});
