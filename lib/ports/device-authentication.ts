export interface DeviceAuthentication {
  /** Whether the device has a passcode or enrolled biometrics. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether the owner passed it. */
  authenticate(promptMessage: string): Promise<boolean>;
}
