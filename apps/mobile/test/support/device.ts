import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { runInThisContext } from 'node:vm';
import sharp from 'sharp';
import { sampleImage } from '../../../server/test/support/fleet.ts';

// Expo's presets replace these with versions that need a phone.
export const node = runInThisContext('({ fetch, WebSocket, FormData, Blob, AbortController })');
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const device = {
  folder: '',
  online: true,
  keychain: new Map(),
  preferences: new Map(),
  networkListeners: new Set(),
};
export const serverAddress = { builtInServer: undefined };

export function resetDevice() {
  Object.assign(device, {
    folder: mkdtempSync(join(tmpdir(), 'field-agent-phone-')),
    online: true,
    keychain: new Map(),
    preferences: new Map(),
  });
  Object.assign(globalThis, node, { fetch: fetchIfOnline });
}

afterEach(() => rmSync(device.folder, { recursive: true, force: true }));

export function setOnline(online) {
  device.online = online;
  device.networkListeners.forEach((listener) => listener({ isConnected: online }));
}

function fetchIfOnline(url, init) {
  return device.online ? node.fetch(url, init) : Promise.reject(new Error('Network request failed'));
}

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: device.online }),
  addNetworkStateListener(listener) {
    device.networkListeners.add(listener);
    return { remove: () => device.networkListeners.delete(listener) };
  },
};

const openDatabases = new Set();

export const sqlite = {
  async deleteDatabaseAsync(name) {
    const file = realpathSync(join(device.folder, name));
    if (openDatabases.has(file)) throw new Error('Unable to delete a database that is open');
    for (const suffix of ['', '-wal', '-shm']) rmSync(file + suffix, { force: true });
  },
  async openDatabaseAsync(name) {
    await device.diskReady;
    const database = new DatabaseSync(join(device.folder, name));
    openDatabases.add(database.location());
    return {
      async closeAsync() {
        openDatabases.delete(database.location());
        database.close();
      },
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, values) => database.prepare(sql).run(...values),
      getAllAsync: async (sql, values) => database.prepare(sql).all(...values),
      async withTransactionAsync(work) {
        database.exec('begin');
        await work().catch((error) => {
          database.exec('rollback');
          throw error;
        });
        database.exec('commit');
      },
    };
  },
};

export const keyValueStore = {
  getItemSync: (key) => device.preferences.get(key) ?? null,
  setItemSync: (key, value) => device.preferences.set(key, value),
  removeItemSync: (key) => device.preferences.delete(key),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: async (key) => device.keychain.get(key)?.value ?? null,
  async setItemAsync(key, value, options) {
    if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error('SecureStore does not take this key or value');
    device.keychain.set(key, { value, ...options });
  },
  deleteItemAsync: async (key) => device.keychain.delete(key),
};

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
    this.name = basename(this.uri);
  }
}

export const fileSystem = {
  UploadType: { MULTIPART: 1 },
  Paths: {
    get cache() {
      return { uri: join(device.folder, 'cache') };
    },
    get document() {
      return join(device.folder, 'documents');
    },
  },
  Directory: class extends Entry {
    get exists() {
      return existsSync(this.uri);
    }
    create() {
      mkdirSync(this.uri, { recursive: true });
    }
    list() {
      return readdirSync(this.uri).map((name) => new Entry(this, name));
    }
  },
  File: class extends Entry {
    get exists() {
      return existsSync(this.uri);
    }
    get size() {
      return statSync(this.uri).size;
    }
    delete() {
      rmSync(this.uri);
    }
    async move(target) {
      renameSync(this.uri, target.uri);
    }
    async write(content, { encoding }) {
      writeFileSync(this.uri, content, encoding);
    }
    async upload(url, { uploadType, fieldName, headers }) {
      const bytes = new node.Blob([readFileSync(this.uri)]);
      const form = new node.FormData();
      form.append(fieldName, bytes, this.name);
      const response = await fetchIfOnline(url, { method: 'POST', headers, body: uploadType === 1 ? form : bytes });
      return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
    }
  },
};

export const svgView = { toDataURL: (_view, _options, answer) => answer(ONE_PIXEL_PNG) };

let photosTaken = 0;

function temporaryFile(folder = '') {
  mkdirSync(join(device.folder, 'cache', folder), { recursive: true });
  return join(device.folder, 'cache', folder, `${randomUUID()}.jpg`);
}

/** Android's picker makes it before there is anything to put in it. */
export function emptyPickerFile() {
  const uri = temporaryFile('ImagePicker');
  writeFileSync(uri, '');
  return uri;
}

/** As a camera saves it: lying on its side, with the phone's make. */
export async function takePhoto({ width = 2400, height = 1800 } = {}) {
  const uri = emptyPickerFile();
  await sampleImage({ width, height, background: `hsl(${++photosTaken * 47}, 50%, 50%)` })
    .withExif({ IFD0: { Make: 'Sample' } })
    .withMetadata({ orientation: 6 })
    .toFile(uri);
  return { canceled: false, assets: [{ uri }] };
}

export const imagePicker = {
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(() => takePhoto()),
  launchImageLibraryAsync: jest.fn(() => takePhoto()),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source, { maxWidth, maxHeight }) {
      async function saveAsync({ format, compress }) {
        const uri = temporaryFile();
        const upright = sharp(source)
          .autoOrient()
          .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true });
        return { ...(await upright.toFormat(format, { quality: compress * 100 }).toFile(uri)), uri };
      }
      return { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
    },
  },
};

/** Like the real one it enlarges, keeps metadata, and gives the source back if that is smaller. */
export const compressor = {
  Image: {
    compress: jest.fn(async (source, { maxWidth, maxHeight, quality }) => {
      const uri = temporaryFile();
      const resized = sharp(source).keepMetadata().resize(maxWidth, maxHeight, { fit: 'inside' });
      const { size } = await resized.jpeg({ quality: quality * 100 }).toFile(uri);
      return size <= statSync(source).size ? uri : source;
    }),
  },
};
