import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Language } from '../../src/i18n';
import type { RootStackParamList } from '../../src/navigation/types';
import type { FakeApiServer } from '../api/FakeApiServer';
import type { FakeControls } from '../fakes/createFakeServices';
import type { DatabaseControls } from './phone/instrumentDatabases';

export interface SentCode {
  address: string;
  code: string;
}

/** What the phone page offers to the control panel and to Playwright once it has started. */
export interface PhoneHandle extends DatabaseControls {
  controls: FakeControls;
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>;
  /** Null when the app talks to the real server. */
  apiServer: FakeApiServer | null;
  /** Translates the open screen in place, without changing the stored preference. */
  changeLanguage(language: Language): Promise<void>;
  /** Newest first. */
  getSentCodes(): Promise<SentCode[]>;
}

declare global {
  interface Window {
    phone: PhoneHandle;
  }
}

export const PHONE_STARTED_MESSAGE = 'phoneStarted';
