import type { Permission } from '../../src/domain/permissions';
import type { FakeDeviceState } from '../fakes/fakeDevice';

export interface SeededShop {
  kind: 'empty' | 'demo';
  plan?: 'free' | 'pro';
  role?: 'owner' | 'staff';
  permissions?: Permission[];
  /** The demo shop also has tax, packs and a second store. */
  hasOptionalFeatures?: boolean;
}

/** How the control panel and Playwright start the phone page. */
export interface LaunchOptions {
  /** The real server. Without it the app talks to `FakeApiServer`. Each has its own storage. */
  apiUrl?: string;
  /** Erases the storage first. */
  shouldReset?: boolean;
  /** Signs in to a new shop on `FakeApiServer`. */
  seededShop?: SeededShop;
  deviceState?: Partial<FakeDeviceState>;
}

export function getPhonePath(options: LaunchOptions): string {
  return `/phone.html?${new URLSearchParams({ options: JSON.stringify(options) })}`;
}

export function parseLaunchOptions(queryString: string): LaunchOptions {
  return JSON.parse(new URLSearchParams(queryString).get('options') ?? '{}');
}
