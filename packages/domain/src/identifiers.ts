import {
  getCountries,
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

export const REGIONS: string[] = getCountries();

const LONGEST_E164 = 16;
const EMAIL = /^[^\s@<>(),;:"\\[\]]+@(?:[^\s@<>(),;:"\\[\].]+\.)+[^\s@<>(),;:"\\[\].]{2,}$/;

export function normaliseEmail(typed: string): string | undefined {
  const email = typed.trim().toLowerCase();
  return EMAIL.test(email) ? email : undefined;
}

/** E.164. A number typed the local way is read as one of the business's region. */
export function normalisePhone(typed: string, region: string): string | undefined {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const phone = parsePhoneNumberFromString(typed, { defaultCountry });
  // An unknown range passes: operators open new ones faster than the library learns them.
  return phone?.isPossible() && (phone.isValid() || !isCutShort(phone.number)) ? phone.number : undefined;
}

/** More digits would make it a number of a known range. Length alone cannot tell, as most countries have several. */
function isCutShort(number: string): boolean {
  for (let longer = `${number}5`; longer.length <= LONGEST_E164; longer += '5') {
    if (isValidPhoneNumber(longer)) return true;
  }
  return false;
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
