import type { ImportReport } from '@field-agent/contract';

const ANSWERS = {
  columns: ['LETTER:address'],
  dateOrder: ['dmy', 'mdy'],
  decimalMark: ['point', 'comma'],
  sheet: ['NAME'],
};

/** Each question with its answers, whose options are spelt as a query or a command line has them. */
export function howToAnswer(questions: ImportReport['questions'], spell: (option: string) => string): string {
  return questions
    .map(
      ({ field, message }) =>
        `${message} Answer with ${ANSWERS[field].map((value) => spell(field) + value).join(' or ')}.`,
    )
    .join(' ');
}
