import { insertRow } from '@/dev/testing/factories';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { clients } from '@/lib/db/schema/clients';

import { startJobRunner } from './job-runner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { state: 'foreground', expectedRunCount: 0 },
  { state: 'background', expectedRunCount: 1 },
])(
  'a write in the $state starts $expectedRunCount runs at once',
  async ({ state, expectedRunCount }) => {
    const workspace = await openTestWorkspace();
    const run = jest.fn();
    const runner = startJobRunner(workspace, { tables: [clients], run });
    workspace.ports.appLifecycle.isActive = state === 'foreground';

    await insertRow(workspace.store, clients, { name: 'Ana' });
    await jest.advanceTimersByTimeAsync(1);
    const runCount = run.mock.calls.length;
    await runner.stop();

    expect(runCount).toBe(expectedRunCount);
  },
);
