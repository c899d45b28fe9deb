import type { BodyOf, Settings, SignupTemplate, SupportInfo } from '@field-agent/contract';
import type { TemplateField } from '@field-agent/domain';
import { isWebAddress } from '../config.ts';
import { readAmount, readEmail, readPhone } from '../http/typed-values.ts';
import { invalidField } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { writeSettings } from './store.ts';

export function changeSettings(
  needs: Needs<'db' | 'settings'>,
  change: BodyOf<'PATCH /office/settings'>,
): Promise<Settings> {
  return save(needs, (current) => {
    const next = { ...current, ...change };
    refuseRepeats('taskTemplates', 'id', next.taskTemplates);
    next.taskTemplates.forEach(({ baseFee = '0', feePerKm = '0', requires }, index) => {
      checkFields(`taskTemplates.${index}.requires.fields`, requires?.fields ?? []);
      readAmount(`taskTemplates.${index}.baseFee`, baseFee, next.currency);
      readAmount(`taskTemplates.${index}.feePerKm`, feePerKm, next.currency);
    });
    return { ...next, support: readSupport({ ...current.support, ...change.support }, next.region) };
  });
}

export async function setSignupTemplate(
  needs: Needs<'db' | 'settings' | 'newId'>,
  { name, fields }: BodyOf<'PUT /office/signup-template'>,
): Promise<SignupTemplate> {
  checkFields('fields', fields);
  const withOptions = fields.map((field) => ({ options: [], ...field }));
  const saved = await save(needs, ({ signupTemplate }) => ({
    signupTemplate: { id: signupTemplate.id ?? needs.newId(), name, fields: withOptions },
  }));
  return saved.signupTemplate;
}

async function save(
  { db, settings }: Needs<'db' | 'settings'>,
  change: (current: Settings) => Partial<Settings>,
): Promise<Settings> {
  await db.write((tx) => writeSettings(tx, change));
  await settings.reload();
  return settings.current;
}

function checkFields(path: string, fields: TemplateField[]): void {
  refuseRepeats(path, 'key', fields);
  const emptyDropdown = fields.findIndex((field) => field.type === 'dropdown' && !field.options?.length);
  if (emptyDropdown >= 0) throw invalidField(`${path}.${emptyDropdown}.options`, 'needs at least one option');
}

function readSupport(support: SupportInfo, region: string): SupportInfo {
  const typed = support.website.trim();
  const website = typed === '' || typed.includes('://') ? typed : `https://${typed}`;
  if (website && !isWebAddress(website)) throw invalidField('support.website', 'must be an http(s) address');
  return {
    phone: readPhone('support.phone', support.phone, region) ?? '',
    email: readEmail('support.email', support.email) ?? '',
    address: support.address.trim(),
    website,
  };
}

function refuseRepeats<Key extends string>(field: string, key: Key, items: Record<Key, string>[]): void {
  const values = items.map((item) => item[key]);
  const repeat = values.findIndex((value, index) => values.indexOf(value) < index);
  if (repeat >= 0) throw invalidField(`${field}.${repeat}.${key}`, 'is used twice');
}
