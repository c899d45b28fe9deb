import { openDB } from 'idb';
import type * as Native from './files';

// Bytes instead of a Blob, which Safari cannot store in a private window.
type Stored = { files: { key: string; value: { type: string; bytes: ArrayBuffer } } };

// A browser that blocks storage throws at once, which would stop the app before it could say so.
const opening = (async () =>
  openDB<Stored>('field-agent-files', 1, { upgrade: (fresh) => void fresh.createObjectStore('files') }))();

async function keep(name: string, uri: string): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  const file = { type: blob.type, bytes: await blob.arrayBuffer() };
  const { store, done } = (await opening).transaction('files', 'readwrite', { durability: 'strict' });
  await Promise.all([store.put(file, name), done]);
  URL.revokeObjectURL(uri);
}

async function read(name: string): Promise<Blob> {
  const file = await (await opening).get('files', name);
  if (!file) throw new Error(`${name} is not stored`);
  return new Blob([file.bytes], { type: file.type });
}

export const files: typeof Native.files = {
  keep,
  keepBase64: (name, base64) => keep(name, `data:image/png;base64,${base64}`),
  uriOf: async (name) => URL.createObjectURL(await read(name)),
  release: (uri) => URL.revokeObjectURL(uri),
  size: async (name) => (await (await opening).get('files', name))?.bytes.byteLength ?? null,
  list: async () => (await opening).getAllKeys('files'),
  // `fetch` does not report the progress of an upload.
  async upload(name, { url, token, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await read(name), name);
    const request = new XMLHttpRequest();
    await new Promise((resolve, reject) => {
      request.addEventListener('load', resolve);
      request.addEventListener('loadend', () => reject(new Error('The upload got no reply')));
      request.upload.addEventListener('progress', onProgress);
      signal.addEventListener('abort', () => request.abort());
      request.open('POST', url);
      request.setRequestHeader('authorization', `Bearer ${token}`);
      request.send(form);
    });
    return { status: request.status, text: request.responseText, header: (field) => request.getResponseHeader(field) };
  },
  remove: async (name) => (await opening).delete('files', name),
};
