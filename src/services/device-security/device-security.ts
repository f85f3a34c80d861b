/** `unavailable` means that the phone has no screen lock to authenticate against. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface DeviceSecurity {
  /** Shows the system's prompt for biometrics or the passcode. Never rejects. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
  /** Has the system conceal the app's window in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
