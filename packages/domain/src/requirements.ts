import { cashDue, type CashTask, isSameMoney } from './cash.ts';
import type { ProofInput } from './proof.ts';
import { type AnswerFault, checkAnswer, type TemplateField } from './template-fields.ts';

export const PIN_LIMITS = { digits: 4, wrongTries: 5 } as const;

/** What a task asks for, beyond the photo or signature that every task needs. */
export type Requirements = {
  photo?: boolean;
  signature?: boolean;
  recipientName?: boolean;
  pin?: boolean;
  scan?: boolean;
  fields?: TemplateField[];
  /** Where the answer to a phone field is local to. */
  region?: string;
};

export type DemandingTask = CashTask & { requires?: Requirements; pinConfirmed?: boolean };

/** By the path in the proof, such as `signatureKey`, `cash.reason` or `answers.meter`. */
export type ProofGaps = Partial<Record<string, AnswerFault>>;

/** Only the server can tell whether a PIN is right, so here it only has to be there. */
export function findProofGaps(task: DemandingTask, proof: ProofInput): ProofGaps {
  const { photo, signature, recipientName, pin, fields = [], region = '' } = task.requires ?? {};
  const [due, paid] = [cashDue(task), proof.cash];
  const gaps: ProofGaps = {};
  if (due && !paid) gaps.cash = 'required';
  if (due && paid && !isSameMoney(due, paid) && !paid.reason?.trim()) gaps['cash.reason'] = 'required';
  if (pin && !task.pinConfirmed && proof.pin?.length !== PIN_LIMITS.digits) gaps.pin = 'required';
  if (recipientName && !proof.recipientName?.trim()) gaps.recipientName = 'required';
  if (photo && !proof.photoKeys?.length) gaps.photoKeys = 'required';
  if (signature && !proof.signatureKey) gaps.signatureKey = 'required';
  for (const field of fields) {
    const answer = checkAnswer(
      field,
      (field.type === 'photo' ? proof.answerPhotos : proof.answers)?.[field.key],
      region,
    );
    if (answer.kind === 'invalid') gaps[`answers.${field.key}`] = answer.fault;
  }
  return gaps;
}
