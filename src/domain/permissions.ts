export const PERMISSIONS = ['reports', 'funds', 'settings', 'void'] as const;

export type Permission = (typeof PERMISSIONS)[number];

export interface Access {
  role: 'owner' | 'staff';
  permissions: readonly Permission[];
}

export function hasPermission(access: Access, permission: Permission): boolean {
  return access.role === 'owner' || access.permissions.includes(permission);
}
