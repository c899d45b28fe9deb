export const CHAT_LIMITS = { textLength: 1000, readAtOnce: 200 } as const;

/** The id of what an agent's action became on the server, so the phone can tell its own pending copy from it. */
export function recordId(agentId: string, actionId: string): string {
  return `${agentId}:${actionId}`;
}
