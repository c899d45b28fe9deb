import type { Files } from '@field-agent/sync';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

type DeviceFiles = Files & {
  /** Takes a file out of a folder that the system may purge. */
  keep(name: string, temporaryUri: string): Promise<void>;
  keepBase64(name: string, base64: string): Promise<void>;
  /** For an `Image` to show. A browser holds the file in memory until its address is released. */
  uriOf(name: string): Promise<string>;
  release(uri: string): void;
};

function proofFolder(): Directory {
  const folder = new Directory(Paths.document, 'proof');
  folder.create({ idempotent: true });
  return folder;
}

// Only names are stored, because an update can move the app's folder on iOS.
function fileNamed(name: string): File {
  return new File(proofFolder(), name);
}

export const files: DeviceFiles = {
  keep: async (name, temporaryUri) => new File(temporaryUri).move(fileNamed(name)),
  keepBase64: async (name, base64) => fileNamed(name).write(base64, { encoding: 'base64' }),
  uriOf: async (name) => fileNamed(name).uri,
  release: () => {},
  async size(name) {
    const file = fileNamed(name);
    return file.exists ? (file.size ?? 0) : null;
  },
  list: async () =>
    proofFolder()
      .list()
      .map((entry) => entry.name),
  async upload(name, { url, token, signal, onProgress }) {
    const { status, headers, body } = await fileNamed(name).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
      headers: { authorization: `Bearer ${token}` },
      // iOS puts off a background session's transfers that begin with the screen off, until they time out here.
      sessionType: 'foreground',
      onProgress,
      signal,
    });
    return { status, text: body, header: (field) => new Headers(headers).get(field) };
  },
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
