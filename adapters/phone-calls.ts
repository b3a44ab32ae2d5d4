import Constants from 'expo-constants';

import type { Permission, PermissionStatus } from '@/lib/ports/permission';
import type { LoggedCall, PhoneCalls } from '@/lib/ports/phone-calls';
import { type CallLogEntry, type PhoneCallsModule, phoneCallsModule } from '@/modules/phone-calls';

/** By `CallLog.Calls.TYPE`. */
const CALL_KINDS: Record<number, LoggedCall['kind']> = {
  1: 'incoming',
  2: 'outgoing',
  3: 'missed',
  4: 'missed', // VOICEMAIL_TYPE
  5: 'missed', // REJECTED_TYPE
  6: 'missed', // BLOCKED_TYPE
};

function toLoggedCall({ number, type, timeMs }: CallLogEntry): LoggedCall {
  // Some manufacturers add types of their own, such as for Wi-Fi calls.
  const kind = CALL_KINDS[type] ?? 'incoming';
  return { number, kind, startedAt: new Date(timeMs).toISOString() };
}

function createPhoneCalls(nativeModule: PhoneCallsModule): PhoneCalls {
  const createRuntimePermission = (name: string): Permission => ({
    getStatus: async () => (await nativeModule.getPermission(name)).status,
    request: async () => (await nativeModule.requestPermission(name)).status,
  });
  const getOverlayStatus = async (): Promise<PermissionStatus> =>
    (await nativeModule.canDrawOverlays()) ? 'granted' : 'denied';

  return {
    permissions: {
      phoneState: createRuntimePermission('android.permission.READ_PHONE_STATE'),
      callLog: createRuntimePermission('android.permission.READ_CALL_LOG'),
      overlay: {
        getStatus: getOverlayStatus,
        // Android has no prompt for this permission. usePermission checks again on return.
        async request() {
          const status = await getOverlayStatus();
          if (status !== 'granted') await nativeModule.openOverlaySettings();
          return status;
        },
      },
    },
    getActiveCallNumber: () => nativeModule.getActiveCallNumber(),
    listRecentCalls: async (limit) => (await nativeModule.listRecentCalls(limit)).map(toLoggedCall),
    writeCallerSnapshot: (snapshot) => nativeModule.writeCallerSnapshot(JSON.stringify(snapshot)),
    deleteCallerSnapshot: () => nativeModule.deleteCallerSnapshot(),
  };
}

export const phoneCalls =
  phoneCallsModule && Constants.expoConfig?.extra?.hasCallFeatures
    ? createPhoneCalls(phoneCallsModule)
    : null;
