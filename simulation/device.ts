import { type Disk, type DiskWrite, type Files, openPhone, type Phone, type Platform } from '@field-agent/sync';
import { Link } from './link.ts';
import { ADDRESS, type SimulatedServer, toRequest, toResponse } from './server.ts';
import type { Timeline } from './timeline.ts';

export type Access = { store: 'queue' | 'cache' | 'secrets' | 'files'; isWrite: boolean };

/** One run of the app, or one tab of its web build. */
export type App = Phone & { keepFile(name: string, bytes: Buffer): Promise<void> };

type Touch = <Value>(access: Access, work: () => Value) => Promise<Value>;
type Store = { tables: Map<string, Map<string, string>>; tabs: Map<Disk, (write: DiskWrite) => void> };

const BOUNDARY = 'part-of-the-form';
const WORD_BETWEEN_TABS = 50;
const never = (): Promise<never> => new Promise(() => {});

/** A phone's hardware: what outlives the app being killed. */
export class Device {
  readonly link: Link;
  readonly queue: Store = { tables: new Map(), tabs: new Map() };
  readonly cache: Store = { tables: new Map(), tabs: new Map() };
  readonly secrets: Map<string, string> = new Map();
  readonly files: Map<string, Buffer> = new Map();
  /** What the app would have shown as an error. */
  readonly errors: unknown[] = [];
  clockSkew = 0;
  timeZone = 'Europe/Berlin';
  /** Comes before each use of the storage. It may delay it, fail it or kill the app. */
  beforeAccess: (access: Access) => Promise<void> | void = () => {};

  readonly #name: string;
  readonly #time: Timeline;
  readonly #random: () => number;
  #life = new AbortController();
  #ids = 0;

  constructor(name: string, time: Timeline, server: SimulatedServer, random: () => number) {
    this.link = new Link(time, server);
    this.#name = name;
    this.#time = time;
    this.#random = random;
  }

  newId(): string {
    return `${this.#name}-${++this.#ids}`;
  }

  /** Nothing of the app runs again: no timer fires, and no reply or write comes back to it. */
  kill(): void {
    this.#life.abort();
    this.#life = new AbortController();
    for (const { tabs } of [this.queue, this.cache]) tabs.clear();
  }

  async openApp(firstScreenDrawn?: Promise<void>): Promise<App> {
    const life = this.#life.signal;
    const whileAlive = <Value>(promise: Promise<Value>): Promise<Value> =>
      promise.then(
        (value) => (life.aborted ? never() : value),
        (error: unknown) => (life.aborted ? never() : Promise.reject(error)),
      );
    const touch: Touch = async (access, work) => {
      if (!life.aborted) await whileAlive(Promise.resolve(this.beforeAccess(access)));
      return life.aborted ? never() : work();
    };
    let socket: { close(): void } | undefined;
    life.addEventListener('abort', () => socket?.close());

    const platform: Platform = {
      now: () => this.#time.now + this.clockSkew,
      timeZone: () => this.timeZone,
      newId: () => this.newId(),
      random: this.#random,
      setTimer: (callback, delay) => this.#time.after(delay, () => life.aborted || callback()),
      isOnline: () => this.link.isOnline,
      fetch: (url, init) =>
        life.aborted ? never() : whileAlive(this.link.send(toRequest(url, init), init.signal)).then(toResponse),
      openSocket: (url, listeners) => {
        const opened = this.link.openSocket(url, listeners);
        socket = opened;
        if (life.aborted) opened.close();
        return opened;
      },
      firstScreenDrawn,
      queueDisk: this.#disk('queue', touch),
      cacheDisk: this.#disk('cache', touch),
      secrets: {
        get: (key) => touch({ store: 'secrets', isWrite: false }, () => this.secrets.get(key) ?? null),
        set: (key, value) => touch({ store: 'secrets', isWrite: true }, () => void this.secrets.set(key, value)),
        remove: (key) => touch({ store: 'secrets', isWrite: true }, () => void this.secrets.delete(key)),
      },
      files: {
        upload: (name, upload) => (life.aborted ? never() : whileAlive(this.#upload(name, upload))),
        size: (name) => touch({ store: 'files', isWrite: false }, () => this.files.get(name)?.length ?? null),
        list: () => touch({ store: 'files', isWrite: false }, () => [...this.files.keys()]),
        remove: (name) => touch({ store: 'files', isWrite: true }, () => void this.files.delete(name)),
      },
    };
    return {
      ...(await openPhone(platform, (error) => this.errors.push(error))),
      keepFile: (name, bytes) => touch({ store: 'files', isWrite: true }, () => void this.files.set(name, bytes)),
    };
  }

  /** The worst that a system does: it takes the whole file into its buffer at once, and then reports nothing. */
  readonly #upload: Files['upload'] = async (name, { url, token, signal, onProgress }) => {
    const bytes = this.files.get(name);
    if (!bytes) throw new Error(`${name} is not stored`);
    const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`;
    const body = Buffer.concat([Buffer.from(head), bytes, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);
    const headers = { authorization: `Bearer ${token}`, 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
    onProgress();
    return this.link.send({ method: 'POST', path: url.slice(ADDRESS.length), headers, body }, signal);
  };

  #disk(store: 'queue' | 'cache', touch: Touch): Disk {
    const { tables, tabs } = this[store];
    const disk: Disk = {
      read: (table, afterId, limit) =>
        touch({ store, isWrite: false }, () =>
          [...(tables.get(table) ?? [])]
            .filter(([id]) => id > afterId)
            .sort(([a], [b]) => (a < b ? -1 : 1))
            .slice(0, limit)
            .map(([id, json]) => ({ table, id, json })),
        ),
      write: (write) =>
        touch({ store, isWrite: true }, () => {
          const stored = write.rows.map((row) => ({ ...row, json: tables.get(row.table)?.get(row.id) ?? null }));
          const changed = stored.filter(({ json, was }) => json !== was);
          // Only the web build compares. A phone has one app, and writes what it is given.
          if (tabs.size > 1 && !write.clearFirst && changed.length > 0) return changed;

          if (write.clearFirst) tables.clear();
          for (const { table, id, json } of write.rows) {
            if (json === null) tables.get(table)?.delete(id);
            else tables.set(table, (tables.get(table) ?? new Map<string, string>()).set(id, json));
          }
          for (const [tab, tell] of tabs) if (tab !== disk) this.#time.after(WORD_BETWEEN_TABS, () => tell(write));
          return undefined;
        }),
      onOtherWrite: (listener) => void tabs.set(disk, listener),
    };
    return disk;
  }
}
