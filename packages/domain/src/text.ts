/** The most characters that each kind of text holds, in a form and on the server alike. */
export const TEXT_LIMITS = { short: 40, line: 200, email: 254, address: 500, note: 1000, dispatchNotes: 4000 } as const;

/** Two spellings of an address are the same if only letter case, commas, full stops and spacing differ. */
export function addressKey(address: string): string {
  return address
    .normalize()
    .toLowerCase()
    .replace(/[\s.,;]+/g, ' ')
    .trim();
}
