export type DevicePermission = 'camera' | 'bluetooth' | 'notifications';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  /** Never prompts. A permission not yet requested is `denied`; so is a blocked one on Android. */
  check(permission: DevicePermission): Promise<PermissionStatus>;
  request(permission: DevicePermission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
