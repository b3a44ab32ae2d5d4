import type { Permission, PermissionStatus } from '@/lib/ports/permission';

export class FakePermission implements Permission {
  status: PermissionStatus = 'undetermined';
  /** The answer that the system prompt gets. */
  promptAnswer: PermissionStatus = 'granted';

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') this.status = this.promptAnswer;
    return this.status;
  }
}
