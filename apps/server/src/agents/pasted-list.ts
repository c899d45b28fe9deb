import { TEXT_LIMITS } from '@field-agent/domain';

export type ListEntry = { line: number; text: string } & (
  | { kind: 'person'; name: string; email?: string; phone?: string }
  | { kind: 'unclear'; message: string }
);

const LONGEST_ENTRY = 500;
const EMAIL = /(?<![^\s,;|<>"():])[^\s,;|<>"():@]*@[^\s,;|<>"():]*/g;
// It starts like a number, so that the 1 of "Sample Rider 1 0151 …" stays with the name.
const PHONE = /(?:\(?\+\d|\(\d|\b0|\b\d{3}|(?<=^|[,;:|\t] ?)\d)[\d ()./-]{4,}\d/g;
const BETWEEN_CELLS = /[,;|\t]/g;
const BETWEEN_WORDS = /[\s<>"()]+/;
const HEADING = /\b(e-?mail|phone|mobile|number)\b/i;
const NAME_HEADING = /^((first|given|last|family)[ _-]?name|forename|surname|name)$/i;
// A mail program gives all on one line: `A <a@example.com>, B <b@example.com>`, or the bare addresses.
const BETWEEN_RECIPIENTS = /(?<=>) ?[,;](?=[^@]{1,300}@)|(?<=@[\w.-]{1,250})[,; ]{1,3}(?=[\w.+-]{1,64}@)/;

/** People as they are copied from a spreadsheet, a chat or a mail program. Empty lines and headings are passed over. */
export function readPastedList(list: string): ListEntry[] {
  // Contacts copied from a phone carry direction marks, fixed spaces and other dashes.
  const plain = list
    .replace(/[\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/\p{Pd}/gu, '-');
  const lines = plain.split(/\r\n?|\n/);
  const splitsNames = lines.some(headsTwoNameColumns);
  return lines.flatMap((line, index) => {
    const listsRecipients = line.includes('<') || /^\s*[^\s,;@]+@/.test(line);
    const texts = listsRecipients ? line.split(BETWEEN_RECIPIENTS) : [line];
    return texts.flatMap((text) => readEntry(index + 1, text.trim(), splitsNames) ?? []);
  });
}

function readEntry(line: number, text: string, splitsNames: boolean): ListEntry | undefined {
  const unclear = (message: string): ListEntry => ({
    line,
    text: text.slice(0, LONGEST_ENTRY),
    kind: 'unclear',
    message,
  });
  if (text.length > LONGEST_ENTRY) return unclear('Too long for one person');
  const withoutEmails = text.replace(EMAIL, '\n,');
  const [email, secondEmail] = text.match(EMAIL) ?? [];
  const [phone, secondPhone] = withoutEmails.match(PHONE) ?? [];
  // The cells before, between and after the addresses.
  const runs = withoutEmails
    .replace(PHONE, '\n')
    .replace(/^\d+[.)\t,;]|mailto:/g, '')
    .replace(/"[^"]*"/g, (quoted) => quoted.replace(BETWEEN_CELLS, ' '))
    .split('\n')
    .map(cellsOf)
    .filter((cells) => cells.length > 0);
  const name = runs.flat().join(' ');

  const address = email ?? phone;
  if (!address) return name === '' || HEADING.test(name) ? undefined : unclear('No email address or number');
  if (secondEmail) return unclear('More than one email address');
  if (secondPhone) return unclear('More than one number');
  // A mail program writes `Rider, Sample <…>`.
  const mostCells = splitsNames || text.includes('<') ? 2 : 1;
  if (runs.length > 1 || runs.flat().length > mostCells)
    return unclear('More than one column could be the name. Keep one, or head two as "First name" and "Last name"');
  if (name.length > TEXT_LIMITS.line) return unclear('The name is too long');
  return { line, text, kind: 'person', name: name || address, email, phone };
}

function cellsOf(text: string): string[] {
  const wordsOf = (cell: string): string[] => cell.split(BETWEEN_WORDS).filter((word) => /[\p{L}\p{N}]/u.test(word));
  return text.split(BETWEEN_CELLS).flatMap((cell) => wordsOf(cell).join(' ') || []);
}

/** Only a heading tells a last name from a vehicle or a town. */
function headsTwoNameColumns(line: string): boolean {
  const others = cellsOf(line).filter((cell) => !HEADING.test(cell));
  return others.length === 2 && others.every((cell) => NAME_HEADING.test(cell));
}
