import type { CallerSnapshot, LoggedCall, PhoneCalls } from '@/lib/ports/phone-calls';
import { addMinutes, getCurrentInstant, type Instant } from '@/lib/time/instant';

import { FakePermission } from './fake-permission';

interface CallerCard {
  name: string;
  detail: string;
  url: string;
}

function buildCall(number: string, kind: LoggedCall['kind'], ageMin: number): LoggedCall {
  return { number, kind, startedAt: addMinutes(getCurrentInstant(), -ageMin) };
}

export class FakePhoneCalls implements PhoneCalls {
  readonly permissions = {
    phoneState: new FakePermission(),
    callLog: new FakePermission(),
    overlay: new FakePermission(),
  };
  activeCallNumber: string | null = null;
  loggedCalls = [
    buildCall('2025550124', 'incoming', 25),
    buildCall('+13015550188', 'missed', 95),
    buildCall('+12025550136', 'outgoing', 1100),
  ];
  snapshot: CallerSnapshot | null = null;

  async getActiveCallNumber(): Promise<string | null> {
    return this.activeCallNumber;
  }

  async listRecentCalls(limit: number): Promise<LoggedCall[]> {
    return this.loggedCalls.slice(0, limit);
  }

  async writeCallerSnapshot(snapshot: CallerSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async deleteCallerSnapshot(): Promise<void> {
    this.snapshot = null;
  }

  /** Mirrors `findCard` in CallerSnapshot.kt. */
  findCard(number: string, now: Instant): CallerCard | null {
    if (!this.snapshot) return null;
    const { callerIndexesByKey, callers, defaultDetail } = this.snapshot;
    const caller = callers[callerIndexesByKey[number.replace(/[^\d+]/g, '')] ?? -1];
    if (!caller) return null;
    const detail = caller.details.find(({ expiresAtMs }) => expiresAtMs > Date.parse(now));
    return { name: caller.name, detail: detail?.text ?? defaultDetail, url: caller.url };
  }
}
