import { type AnswerFault, checkAnswer, type TemplateField } from '@field-agent/domain';
import { invalidFields } from '../refusal.ts';

const MESSAGES: Record<AnswerFault, string> = {
  required: 'is required',
  not_a_number: 'must be a number',
  not_a_phone: 'must be a phone number',
  not_an_option: 'must be one of the options',
};

/** The answers to `fields`, tidied. Others are dropped, since the owner may have removed a field a moment ago. */
export function readAnswers(
  fields: TemplateField[],
  typed: Record<string, string>,
  region: string,
): Record<string, string> {
  const answers: Record<string, string> = {};
  const faults = [];
  for (const field of fields) {
    const answer = checkAnswer(field, typed[field.key], region);
    if (answer.kind === 'invalid') {
      faults.push({ field: `templateAnswers.${field.key}`, message: `(${field.label}) ${MESSAGES[answer.fault]}` });
    } else if (field.key in typed) answers[field.key] = answer.value;
  }
  if (faults.length > 0) throw invalidFields(faults);
  return answers;
}
