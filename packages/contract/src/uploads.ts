import { Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { Input, UploadKey } from './fields.ts';

export const UPLOAD_LIMITS = { bytes: 20_000_000, pixels: 64_000_000 } as const;

export const uploadProblems = {
  not_an_image: [422, 'The file is not a JPEG, PNG, WebP or HEIC image'],
  too_many_pixels: [422, 'The image has too many pixels'],
  upload_quota: [429, 'This account has uploaded all that it may for now'],
} as const;

export const uploadEndpoints = {
  'POST /uploads': {
    summary: 'Upload a photo or a signature',
    description: 'It is stored upright, within 1,600 px and 1.5 MB, without metadata. A repeat gives the same key.',
    access: ['agent', 'hand_in'],
    body: 'file',
    reply: Type.Object({ key: Type.String() }),
    statuses: [201],
    problems: ['too_large', 'not_an_image', 'too_many_pixels', 'upload_quota', 'storage_full'],
  },
  'GET /uploads/{key}': {
    summary: 'An image, for its agent and the office',
    access: ['agent', ...OFFICE],
    params: Input({ key: UploadKey }),
    reply: 'bytes',
  },
} as const satisfies Endpoints;
