import { phoneCallsModule } from '@/modules/phone-calls';

import { phoneCalls } from './phone-calls';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasCallFeatures: true } } }));
jest.mock('@/modules/phone-calls', () => ({
  phoneCallsModule: {
    canDrawOverlays: jest.fn(),
    listRecentCalls: jest.fn(),
    openOverlaySettings: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [1, 'incoming'],
  [2, 'outgoing'],
  [5, 'missed'],
  [1000, 'incoming'],
])('reads the call type %d as %s', async (type, kind) => {
  phoneCallsModule.listRecentCalls.mockResolvedValue([{ number: '2025550147', type, timeMs: 0 }]);

  expect(await phoneCalls.listRecentCalls(1)).toEqual([
    { number: '2025550147', kind, startedAt: '1970-01-01T00:00:00.000Z' },
  ]);
});

test.each([
  [false, 1],
  [true, 0],
])('when canDrawOverlays is %s, a request opens the settings %d times', async (canDraw, count) => {
  phoneCallsModule.canDrawOverlays.mockResolvedValue(canDraw);

  await phoneCalls.permissions.overlay.request();

  expect(phoneCallsModule.openOverlaySettings).toHaveBeenCalledTimes(count);
});
