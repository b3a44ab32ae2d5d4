import fc from 'fast-check';

import { ApiError, isConnectionError } from '@/lib/api/api-error';
import type { Store } from '@/lib/sync/store';
import type { PushedOp } from '@/lib/sync/transport';

import { openTestDevice, type TestDevice } from './test-device';
import type { TestAccount, TestServer } from './test-server';

export interface HistoryStep {
  /** `sync`, `toggleNetwork`, or an action of `History.applyWrite`. */
  action: string;
  /** Affects a `sync` step only. */
  fault: string | null;
  deviceIndex: number;
}

interface History<Step> {
  /** One per device. */
  clockSkewsMs: number[];
  steps: Step[];
  /** Receives a `sync` step when its fault is a write during the request. */
  applyWrite: (store: Store, step: Step) => Promise<unknown>;
  onAcknowledge?: (ops: PushedOp[]) => void;
}

interface FaultyDevice<Step> extends TestDevice {
  runStep(step: Step): Promise<void>;
  clearFaults(): void;
}

/** The arbitraries of a step's fields, apart from `action`. */
export const STEP_ARBITRARIES = {
  fault: fc.constantFrom(
    null,
    'lostPushResponse',
    'lostPullResponse',
    'repeatedPush',
    'writeDuringPush',
    'writeDuringPull',
  ),
  deviceIndex: fc.nat(2),
};

export const CLOCK_SKEWS_ARBITRARY = fc.array(
  fc.constantFrom(0, 90_000, -90_000, 3_600_000, -86_400_000),
  { minLength: 3, maxLength: 3 },
);

async function openFaultyDevice<Step extends HistoryStep>(
  server: TestServer,
  account: TestAccount,
  clockSkewMs: number,
  { applyWrite, onAcknowledge }: History<Step>,
): Promise<FaultyDevice<Step>> {
  let isOffline = false;
  let syncStep: Step | null = null;

  async function sendRequest<T>(phase: 'Pull' | 'Push', send: () => Promise<T>): Promise<T> {
    if (isOffline) throw new ApiError('network');
    const step = syncStep;
    const response = await send();
    if (!step?.fault?.includes(phase)) return response;
    syncStep = null;
    if (step.fault.startsWith('lost')) throw new ApiError('timeout');
    if (step.fault.startsWith('repeated')) return send();
    await applyWrite(device.store, step);
    return response;
  }

  const device = await openTestDevice(server, account, {
    getDeviceTime: () => Date.now() + clockSkewMs,
    wrapTransport: (transport) => ({
      pullPage: (since, epoch) => sendRequest('Pull', () => transport.pullPage(since, epoch)),
      pushOps: (ops, epoch) =>
        sendRequest('Push', async () => {
          const response = await transport.pushOps(ops, epoch);
          onAcknowledge?.(ops);
          return response;
        }),
    }),
  });

  return {
    ...device,
    async runStep(step) {
      if (step.action === 'toggleNetwork') {
        isOffline = !isOffline;
      } else if (step.action === 'sync') {
        syncStep = step;
        await device.syncEngine.runSync().catch((error: unknown) => {
          if (!isConnectionError(error)) throw error;
        });
      } else {
        await applyWrite(device.store, step);
      }
    },
    clearFaults() {
      isOffline = false;
      syncStep = null;
    },
  };
}

/** Runs `history.steps`, then syncs each device twice without faults. Returns the devices' stores. */
export async function runHistory<Step extends HistoryStep>(
  server: TestServer,
  account: TestAccount,
  history: History<Step>,
): Promise<Store[]> {
  const devices: FaultyDevice<Step>[] = [];
  for (const clockSkewMs of history.clockSkewsMs) {
    devices.push(await openFaultyDevice(server, account, clockSkewMs, history));
  }
  for (const step of history.steps) await devices[step.deviceIndex]?.runStep(step);
  for (const device of [...devices, ...devices]) {
    device.clearFaults();
    await device.syncEngine.runSync();
  }
  return devices.map((device) => device.store);
}
