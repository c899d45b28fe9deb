import { TEXT_LIMITS } from './text.ts';

export const CHAT_LIMITS = { textLength: TEXT_LIMITS.note, readAtOnce: 200 } as const;
