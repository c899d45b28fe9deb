import { createHash } from 'node:crypto';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGgAAAGEAQEDkg2VAAAAAElFTkSuQmCC',
  'base64',
);

/** A picture like no other. Decoders ignore what follows the end of a PNG. */
export function pictureOf(name: string, padding = 0): Buffer {
  return Buffer.concat([ONE_PIXEL_PNG, Buffer.from(name), Buffer.alloc(padding)]);
}

/** The key under which the server must hold that picture. */
export function keyOfPicture(agentId: string, name: string): string {
  return createHash('sha256').update(agentId).update(pictureOf(name)).digest('hex');
}
