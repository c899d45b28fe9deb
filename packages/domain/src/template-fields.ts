import { normalisePhone } from './identifiers.ts';

export const FIELD_TYPES = ['text', 'number', 'phone', 'dropdown', 'photo'] as const;

export type TemplateField = {
  key: string;
  label: string;
  type: (typeof FIELD_TYPES)[number];
  required: boolean;
  options?: string[];
};

export type AnswerFault = 'required' | 'not_a_number' | 'not_a_phone' | 'not_an_option';

export type CheckedAnswer = { kind: 'valid'; value: string } | { kind: 'invalid'; fault: AnswerFault };

/** The one rule for an answer to an owner's field, for the form and the server. */
export function checkAnswer(field: TemplateField, typed: string | undefined, region: string): CheckedAnswer {
  const value = typed?.trim() ?? '';
  if (value === '') return validIf(!field.required, value, 'required');
  switch (field.type) {
    case 'number':
      // Kept as typed: it may be a licence number with leading zeros, and nothing calculates with it.
      return validIf(/^[+-]?\p{Nd}+(?:[., ]\p{Nd}+)*$/u.test(value), value, 'not_a_number');
    case 'phone': {
      const phone = normalisePhone(value, region);
      return validIf(phone !== undefined, phone ?? value, 'not_a_phone');
    }
    case 'dropdown': {
      const option = field.options?.find((candidate) => candidate.trim().toLowerCase() === value.toLowerCase());
      return validIf(option !== undefined, option ?? value, 'not_an_option');
    }
    case 'text':
    case 'photo':
      return { kind: 'valid', value };
  }
}

function validIf(valid: boolean, value: string, fault: AnswerFault): CheckedAnswer {
  return valid ? { kind: 'valid', value } : { kind: 'invalid', fault };
}
