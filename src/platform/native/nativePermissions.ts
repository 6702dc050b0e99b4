import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '../permissionService';

const ANDROID_12_API_LEVEL = 31;

function getSystemPermissions(permission: 'camera' | 'bluetooth'): Permission[] {
  if (Platform.OS !== 'android') {
    return [permission === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.BLUETOOTH];
  }
  if (permission === 'camera') return [PERMISSIONS.ANDROID.CAMERA];
  // Before Android 12, discovery needs the location permission.
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_CONNECT, PERMISSIONS.ANDROID.BLUETOOTH_SCAN]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

function convertStatus(status: SystemStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

/** Stops at the first refusal, so that the user is not asked twice. */
async function getCombinedStatus(
  permissions: Permission[],
  getStatus: (permission: Permission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
  for (const permission of permissions) {
    const status = convertStatus(await getStatus(permission));
    if (status !== 'granted') return status;
  }
  return 'granted';
}

export const nativePermissions: PermissionService = {
  check: async permission =>
    permission === 'notifications'
      ? convertStatus((await checkNotifications()).status)
      : getCombinedStatus(getSystemPermissions(permission), check),
  request: async permission =>
    permission === 'notifications'
      ? convertStatus((await requestNotifications(['alert', 'sound'])).status)
      : getCombinedStatus(getSystemPermissions(permission), request),
  openSettings: () => openSettings('application'),
};
