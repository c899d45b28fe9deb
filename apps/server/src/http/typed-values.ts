// Values as people type them, read by the domain's rules. Each reader names the field when it refuses.
import {
  currencyDigits,
  type Identifier,
  normaliseEmail,
  normalisePhone,
  parseAmount,
  parseIdentifier,
} from '@field-agent/domain';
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

export function requireEmail(field: string, typed: string): string {
  const email = readEmail(field, typed);
  if (!email) throw invalidField(field, 'is required');
  return email;
}

export type Addresses = { email: string | null; phone: string | null };

/** At least one of the two. */
export function readAddresses(typed: Partial<Addresses>, region: string): Addresses {
  const addresses = { email: readEmail('email', typed.email), phone: readPhone('phone', typed.phone, region) };
  if (!addresses.email && !addresses.phone) throw invalidField('email', 'or phone is required');
  return addresses;
}

export function readIdentifier(typed: string, region: string): Identifier {
  const identifier = parseIdentifier(typed, region);
  if (!identifier) throw invalidField('identifier', `is not an email address, or a phone number in ${region}`);
  return identifier;
}

/** Whole minor units, not below zero. */
export function readAmount(field: string, typed: string, currency: string): number {
  const units = parseAmount(typed, currency);
  if (units === undefined)
    throw invalidField(field, `has too many decimals: ${currency} has ${currencyDigits(currency)}`);
  if (units < 0) throw invalidField(field, 'must not be negative');
  return units;
}
