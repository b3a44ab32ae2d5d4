export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows one. */
  request(): Promise<PermissionStatus>;
}
