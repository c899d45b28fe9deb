/** With no accents and in one letter case, for comparing. The two databases disagree on both. */
export function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toUpperCase();
}

/** What a customer is looked up by. */
export function nameKey(name: string): string {
  return plain(name).trim().replace(/\s+/g, ' ');
}
