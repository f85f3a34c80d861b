export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's prompt if the user has not decided yet. */
  requestPermission(): Promise<PermissionStatus>;
}
