import { getCountries, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

export const REGIONS: string[] = getCountries();

const EMAIL = /^[^\s@<>(),;:"\\[\]]+@(?:[^\s@<>(),;:"\\[\].]+\.)+[^\s@<>(),;:"\\[\].]{2,}$/;

export function normaliseEmail(typed: string): string | undefined {
  const email = typed.trim().toLowerCase();
  return EMAIL.test(email) ? email : undefined;
}

/** E.164. A number typed the local way is read as one of the business's region. */
export function normalisePhone(typed: string, region: string): string | undefined {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const phone = parsePhoneNumberFromString(typed, { defaultCountry });
  // Only the length is checked: operators open new ranges faster than the library learns them.
  return phone?.isPossible() ? phone.number : undefined;
}

export type Identifier = { kind: 'email' | 'phone'; value: string };

export function parseIdentifier(typed: string, region: string): Identifier | undefined {
  const kind = typed.includes('@') ? 'email' : 'phone';
  const value = kind === 'email' ? normaliseEmail(typed) : normalisePhone(typed, region);
  return value === undefined ? undefined : { kind, value };
}

export function isAcceptablePassword(password: string): boolean {
  return password.length >= 8 && /\p{L}/u.test(password) && /\p{Nd}/u.test(password);
}
