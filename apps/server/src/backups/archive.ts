// An archive is gzipped JSON Lines, the same from either database: a heading, rows, files, and a checksum of them all.
import { createHash, hash } from 'node:crypto';
import { pipeline, Readable } from 'node:stream';
import { promisify } from 'node:util';
import { constants, createGunzip, gzip } from 'node:zlib';
import type { Row } from '../db/engine.ts';
import { errorCode, OperatorError } from '../operator-error.ts';

export const FORMAT = 'field-agent-backup';
/** Of the lines' layout. The heading's `schema` says which tables the rows fit. */
export const FORMAT_VERSION = 1;
export const FROM_NEWER_VERSION = 'The archive is from a newer version of this program. Install that version.';
/** Far above the largest photo in Base64. */
const LONGEST_LINE = 200_000_000;
const CHUNK_BYTES = 256 * 1024;

export type Heading = { kind: typeof FORMAT; version: number; schema: string; at: number };

export type Entry =
  | Heading
  | { kind: 'rows'; table: string; rows: Row[] }
  | { kind: 'file'; key: string; bytes: Buffer }
  /** The rows name this file, but the storage no longer had it. */
  | { kind: 'no-file'; key: string };

type Line =
  | Exclude<Entry, { kind: 'file' }>
  | { kind: 'file'; key: string; sha256: string; base64: string }
  | { kind: 'end'; sha256: string };

const KINDS = new Set<Line['kind']>([FORMAT, 'rows', 'file', 'no-file', 'end']);

/** Each line is a gzip member of its own, which any gunzip reads as one stream. */
export async function* pack(entries: AsyncIterable<Entry>): AsyncIterable<Buffer> {
  const whole = createHash('sha256');
  function compress(line: Line): Promise<Buffer> {
    const text = JSON.stringify(line);
    whole.update(text);
    // A photo has no repeats, and looking for them would be most of a backup's work.
    const strategy = line.kind === 'file' ? constants.Z_HUFFMAN_ONLY : constants.Z_DEFAULT_STRATEGY;
    return promisify(gzip)(`${text}\n`, { level: constants.Z_BEST_SPEED, strategy, chunkSize: CHUNK_BYTES });
  }
  for await (const entry of entries) yield compress(entry.kind === 'file' ? fileLine(entry.key, entry.bytes) : entry);
  yield compress({ kind: 'end', sha256: whole.copy().digest('hex') });
}

function fileLine(key: string, bytes: Buffer): Line {
  return { kind: 'file', key, sha256: hash('sha256', bytes), base64: bytes.toString('base64') };
}

/** Ends without an error only if the archive is whole and unchanged. */
export async function* unpack(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Entry> {
  const gunzip = pipeline(Readable.from(chunks), createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
  const whole = createHash('sha256');
  let last: Line | undefined;
  const fault = (what: string): Error =>
    new OperatorError(last ? `The archive is damaged: ${what}.` : 'This is not a backup, or it is damaged.');
  try {
    for await (const text of splitLines(gunzip.setEncoding('utf8'))) {
      const line = JSON.parse(text) as Line | null;
      if (!line || (!last && line.kind !== FORMAT)) throw fault('a line is empty');
      if (line.kind === FORMAT && line.version !== FORMAT_VERSION) throw new OperatorError(FROM_NEWER_VERSION);
      if (!KINDS.has(line.kind)) throw fault('a line is of no known kind');
      if (line.kind === 'file') {
        // A key becomes a path.
        if (!/^[\w-]+$/.test(line.key)) throw fault("a file's name is not a key");
        const bytes = Buffer.from(line.base64, 'base64');
        if (hash('sha256', bytes) !== line.sha256) throw fault(`the file ${line.key} does not match its checksum`);
        yield { kind: 'file', key: line.key, bytes };
      } else if (line.kind !== 'end') yield line;
      else if (line.sha256 !== whole.copy().digest('hex')) throw fault('it does not match its checksum');
      whole.update(text);
      last = line;
    }
  } catch (error) {
    const isUnreadable = error instanceof SyntaxError || errorCode(error)?.startsWith('Z_');
    throw isUnreadable ? fault('part of it cannot be read') : error;
  }
  if (last?.kind !== 'end') throw fault('its end is missing');
}

// Not `readline`, which also breaks at U+2028 in a customer's note, and reads a thousand photos ahead.
async function* splitLines(chunks: AsyncIterable<string>): AsyncIterable<string> {
  let begun = '';
  for await (const chunk of chunks) {
    const lines = chunk.split('\n');
    lines[0] = begun + lines[0];
    begun = lines.pop() ?? '';
    if (begun.length > LONGEST_LINE) throw new SyntaxError('A line is too long');
    yield* lines;
  }
}
