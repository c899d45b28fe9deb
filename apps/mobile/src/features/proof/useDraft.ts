import { PROOF_LIMITS } from '@field-agent/domain';
import type { Draft } from '@field-agent/sync';
import { useRef, useState } from 'react';
import { files } from '../../device/files';
import { newId } from '../../device/ids';
import { pickPhotos } from '../../device/photos';
import type { PhotoSource } from '../../device/picker';
import { usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';

export type DraftEditor = {
  draft: Draft;
  cameraDenied: boolean;
  change(change: Partial<Draft>): void;
  addPhotos(source: PhotoSource): Promise<void>;
  sign(png: Promise<string>): void;
  /** Resolves once the last stroke is on disk, so that a quick tap on Complete does not leave it out. */
  saved(): Promise<void>;
};

export function useDraft(assignmentId: string): DraftEditor {
  const phone = usePhone();
  const draft = useView((view) => view.draft(assignmentId));
  const [cameraDenied, setCameraDenied] = useState(false);
  const saving = useRef(Promise.resolve());

  function inTurn(work: () => Promise<void>): void {
    saving.current = saving.current.then(work).catch(reportError);
  }

  return {
    draft,
    cameraDenied,
    change: (change) => inTurn(() => phone.changeDraft(assignmentId, () => change)),
    async addPhotos(source) {
      const picked = await pickPhotos(source, PROOF_LIMITS.photos - draft.photos.length);
      setCameraDenied(picked.kind === 'camera_denied');
      if (picked.kind === 'picked')
        await phone.changeDraft(assignmentId, ({ photos }) => ({ photos: [...photos, ...picked.names] }));
    },
    sign: (png) =>
      inTurn(async () => {
        const signature = `${newId()}.png`;
        await files.keepBase64(signature, await png);
        await phone.changeDraft(assignmentId, () => ({ signature }));
      }),
    saved: () => saving.current,
  };
}
