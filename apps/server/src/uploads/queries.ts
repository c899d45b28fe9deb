import type { Reader } from '../db/database.ts';
import { Refusal } from '../refusal.ts';

/** The agent who uploaded each key, for the keys that exist. */
export type UploadOwners = Map<string, string>;

export async function findUploads(db: Reader, keys: string[]): Promise<UploadOwners> {
  if (keys.length === 0) return new Map();
  const rows = await db.query.selectFrom('uploads').select(['key', 'agentId']).where(db.isAnyOf('key', keys)).execute();
  return new Map(rows.map(({ key, agentId }) => [key, agentId]));
}

/** This refusal gets no receipt: after a restore, the phone uploads the file again and repeats the action. */
export function missingUpload(owners: UploadOwners, agentId: string, keys: string[]): Refusal | undefined {
  const missing = keys.find((key) => owners.get(key) !== agentId);
  return missing === undefined
    ? undefined
    : new Refusal('upload_missing', `This agent has uploaded no file with the key ${missing}`);
}

export function requireUploads(owners: UploadOwners, agentId: string, keys: string[]): void {
  const refusal = missingUpload(owners, agentId, keys);
  if (refusal) throw refusal;
}
