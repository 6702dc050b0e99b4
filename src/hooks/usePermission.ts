import { hasPermission, type Permission } from '../domain/permissions';
import { useLedger } from './useLedger';

export function usePermission(permission: Permission): boolean {
  return hasPermission(useLedger().actor, permission);
}
