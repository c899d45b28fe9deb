import type { Draft } from '@field-agent/sync';
import { useRef } from 'react';
import { files } from '../../device/files';
import { newId } from '../../device/ids';
import { usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';

export type DraftEditor = {
  assignmentId: string;
  draft: Draft;
  /** With an `owner`, in the draft of a task that is closed together with this one. */
  set<Part extends keyof Draft>(part: Part, value: Draft[Part], owner?: string): void;
  addPhotos(names: string[]): Promise<void>;
  removePhoto(name: string): void;
  sign(exportPng: () => Promise<string>): void;
  /** Resolves once all that the screen shows is on disk, so that a task never ends with a part left out. */
  saved(): Promise<void>;
};

type Write = () => Promise<void>;

export function useDraft(assignmentId: string): DraftEditor {
  const phone = usePhone();
  const draft = useView((view) => view.draft(assignmentId));
  const saving = useRef(Promise.resolve());
  const failed = useRef(new Map<string, Write>());

  function inTurn(part: string, write: Write): void {
    saving.current = saving.current.then(write).then(
      () => void failed.current.delete(part),
      (error: unknown) => {
        failed.current.set(part, write);
        reportError(error);
      },
    );
  }

  return {
    assignmentId,
    draft,
    set: (part, value, owner = assignmentId) =>
      inTurn(`${owner} ${part}`, () => phone.changeDraft(owner, () => ({ [part]: value }))),
    addPhotos: (names) => phone.changeDraft(assignmentId, ({ photos }) => ({ photos: [...photos, ...names] })),
    removePhoto: (name) =>
      void phone
        .changeDraft(assignmentId, ({ photos }) => ({ photos: photos.filter((other) => other !== name) }))
        .catch(reportError),
    sign: (exportPng) =>
      inTurn(`${assignmentId} signature`, async () => {
        const signature = `${newId()}.png`;
        await files.keepBase64(signature, await exportPng());
        await phone.changeDraft(assignmentId, () => ({ signature }));
      }),
    async saved() {
      await saving.current;
      for (const write of failed.current.values()) await write();
      failed.current.clear();
    },
  };
}
