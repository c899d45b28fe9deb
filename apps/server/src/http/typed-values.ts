// Values as people type them, read by the domain's rules. Each reader names the field when it refuses.
import { currencyDigits, normaliseEmail, normalisePhone, parseAmount } from '@field-agent/domain';
import { invalidField } from '../refusal.ts';

export function readEmail(field: string, typed: string | null | undefined): string | null {
  if (!typed?.trim()) return null;
  const email = normaliseEmail(typed);
  if (!email) throw invalidField(field, 'is not a valid email address');
  return email;
}

export function readPhone(field: string, typed: string | null | undefined, region: string): string | null {
  if (!typed?.trim()) return null;
  const phone = normalisePhone(typed, region);
  if (!phone)
    throw invalidField(field, `is not a phone number in ${region}; start a foreign one with + and its country code`);
  return phone;
}

/** Whole minor units, not below zero. */
export function readAmount(field: string, typed: string, currency: string): number {
  const units = parseAmount(typed, currency);
  if (units === undefined)
    throw invalidField(field, `has too many decimals: ${currency} has ${currencyDigits(currency)}`);
  if (units < 0) throw invalidField(field, 'must not be negative');
  return units;
}
