import type { TemplateField } from '@field-agent/domain';

type Answers = Record<string, string>;

/** A field's name in a form, which would read an owner's key such as "0" or "a.b" as a path. */
export function answerName({ key }: TemplateField): string {
  return `_${key.replace(/[^a-z0-9]/gi, (character) => `_${character.charCodeAt(0)}_`)}`;
}

export function toFormAnswers(fields: TemplateField[], answers: Answers): Answers {
  return Object.fromEntries(fields.map((field) => [answerName(field), answers[field.key] ?? '']));
}

/** The answers that differ from `before`, by key. New photos are apart, because they have to be uploaded first. */
export function changedAnswers(
  fields: TemplateField[],
  inForm: Answers,
  before: Answers = {},
): { templateAnswers: Answers; answerPhotos: Answers } {
  const templateAnswers: Answers = {};
  const answerPhotos: Answers = {};
  for (const field of fields) {
    const value = inForm[answerName(field)]?.trim() ?? '';
    if (value !== (before[field.key] ?? ''))
      (field.type === 'photo' && value ? answerPhotos : templateAnswers)[field.key] = value;
  }
  return { templateAnswers, answerPhotos };
}
