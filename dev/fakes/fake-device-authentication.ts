import type { DeviceAuthentication } from '@/lib/ports/device-authentication';

export class FakeDeviceAuthentication implements DeviceAuthentication {
  hasPasscode = true;
  passesPrompt = true;

  async isEnrolled(): Promise<boolean> {
    return this.hasPasscode;
  }

  async authenticate(): Promise<boolean> {
    return this.hasPasscode && this.passesPrompt;
  }
}
