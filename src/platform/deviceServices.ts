export type Unsubscribe = () => void;

/** Online means that the device has a connection. Only a request shows that the API is reachable. */
export interface NetworkService {
  isOnline(): Promise<boolean>;
  /** Calls `listener` on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47, such as `es-MX`. */
  languageTag: string;
  /** ISO 3166, such as `MX`. */
  regionCode: string;
  /** ISO 4217, such as `MXN`. */
  currencyCode: string;
  decimalSeparator: string;
}

export interface DeviceService {
  getLocale(): DeviceLocale;
  /** The model, such as `Pixel 8` or `iPhone`, for the owner's list of devices. */
  getName(): string;
  getPlatform(): 'android' | 'ios';
}

export interface CrashReporter {
  /** Sends the error's type and stack frames. Its message can hold personal data and is dropped. */
  recordError(error: unknown): void;
}
