import type { CashPaid } from './cash.ts';
import { TEXT_LIMITS } from './text.ts';

export const PROOF_LIMITS = {
  photos: 5,
  notesLength: TEXT_LIMITS.note,
  photoEdge: 1600,
  photoBytes: 1_500_000,
} as const;

/** Tried in turn until a photo fits `PROOF_LIMITS.photoBytes`. */
export const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2] as const;

/** Only in the proof of a task that asks for them. Answers are by their field's key. */
type Extras = {
  recipientName?: string;
  cash?: CashPaid;
  answers?: Record<string, string>;
  answerPhotos?: Record<string, string>;
};

export type ProofInput = Extras & {
  /** Checked, and never stored. */
  pin?: string;
  photoKeys?: string[] | null;
  signatureKey?: string | null;
  notes?: string | null;
  failureReason?: string | null;
};

type Origin = { id: string; taskId: string; createdAt: string };

export type Proof = Origin &
  Extras & {
    photoKeys: string[];
    signatureKey: string | null;
    notes: string;
    failureReason: string | null;
  };

export function isEmptyProof(proof: ProofInput): boolean {
  return !Object.values(proof).flat().some(Boolean);
}

export function uploadKeysOf(proof: ProofInput | null | undefined): string[] {
  return [
    ...(proof?.photoKeys ?? []),
    ...(proof?.signatureKey ? [proof.signatureKey] : []),
    ...Object.values(proof?.answerPhotos ?? {}),
  ];
}

export function toProof({ pin: _pin, ...input }: ProofInput, origin: Origin): Proof {
  return {
    ...input,
    ...origin,
    photoKeys: input.photoKeys ?? [],
    signatureKey: input.signatureKey ?? null,
    notes: input.notes ?? '',
    failureReason: input.failureReason ?? null,
  };
}
