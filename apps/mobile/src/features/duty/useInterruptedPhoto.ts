import { PROOF_LIMITS } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { noteOpenPick, type OpenPick, recoverPhotos, takeInterruptedPick } from '../../device/photos';
import { isPickerStuck, reloadPicker } from '../../device/picker';
import { usePhone } from '../../phone/context';
import { reportError } from '../../phone/errors';

async function addToDraft(phone: Phone, pick: OpenPick): Promise<void> {
  const { assignmentId, question } = pick;
  const room = question === undefined ? PROOF_LIMITS.photos - phone.view.draft(assignmentId).photos.length : 1;
  const names = await recoverPhotos(pick, room);
  const [first] = names;
  if (first === undefined) return;
  await phone.changeDraft(assignmentId, ({ photos, answerPhotos }) =>
    question === undefined
      ? { photos: [...photos, ...names] }
      : { answerPhotos: { ...answerPhotos, [question]: first } },
  );
}

async function returnToDraft(phone: Phone): Promise<void> {
  const isStuck = isPickerStuck();
  const pick = takeInterruptedPick();
  if (pick && phone.view.task(pick.assignmentId)) {
    await addToDraft(phone, pick).catch(reportError);
    // After the reload, only the way back to the screen is left to do.
    if (isStuck) noteOpenPick(pick);
    else router.navigate(pick.path);
  }
  if (isStuck) await reloadPicker();
}

/** If the system killed the app while the camera was open, the agent is back at their proof, with the new photo. */
export function useInterruptedPhoto(): void {
  const phone = usePhone();
  useEffect(() => void returnToDraft(phone).catch(reportError), [phone]);
}
