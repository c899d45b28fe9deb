import type { Fetch, OpenSocket, RawReply, SetTimer } from '@field-agent/contract/client';
import type { Clock } from '@field-agent/domain';

/** A row with no JSON is a deletion. */
export type DiskRow = { table: string; id: string; json: string | null };
/** `was` is the JSON that the writer believes it replaces. */
export type DiskWrite = { clearFirst: boolean; rows: (DiskRow & { was?: string | null })[] };

/** One store's rows on the device. */
export type Disk = {
  /** In id order, from after `afterId`. */
  read(table: string, afterId: string, limit: number): Promise<DiskRow[]>;
  /**
   * All or nothing. Resolves only once it would survive the app being killed.
   * Where another tab has changed rows from what they `was`, it writes nothing and resolves with those rows.
   */
  write(write: DiskWrite): Promise<DiskRow[] | void>;
  /** Hears what another browser tab wrote. */
  onOtherWrite?(listener: (write: DiskWrite) => void): void;
};

export type Secrets = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type Upload = { url: string; token: string; signal: AbortSignal; onProgress: () => void };

/** Photos and signatures, by name, in storage that the system does not purge. */
export type Files = {
  upload(name: string, upload: Upload): Promise<RawReply>;
  /** In bytes, or null if there is no such file. */
  size(name: string): Promise<number | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
};

/** All that this package needs from a phone, a browser or a simulation. */
export type Platform = {
  now: Clock;
  timeZone: () => string;
  newId: () => string;
  random: () => number;
  setTimer: SetTimer;
  isOnline: () => boolean;
  fetch: Fetch;
  openSocket: OpenSocket;
  queueDisk: Disk;
  cacheDisk: Disk;
  secrets: Secrets;
  files: Files;
  /** History is read only after this, so that the first screen never waits for it. */
  firstScreenDrawn?: Promise<void>;
};
