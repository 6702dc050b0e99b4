import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** Returns the E.164 form, or null. `country` is ignored when `text` starts with a plus sign. */
export function normalizePhoneNumber(text: string, country: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  // Only the length is checked: number ranges change more often than the app is updated.
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function normalizeEmail(text: string): string | null {
  const schema = z.email({ pattern: z.regexes.unicodeEmail }).max(MAX_EMAIL_LENGTH).includes('.');
  return schema.safeParse(text.trim().toLowerCase()).data ?? null;
}

/** Groups the digits of an E.164 number, and leaves an e-mail address as it is. */
export function formatSignInAddress(address: string): string {
  if (address.includes('@')) return address;
  return parsePhoneNumberFromString(address)?.formatInternational() ?? address;
}
