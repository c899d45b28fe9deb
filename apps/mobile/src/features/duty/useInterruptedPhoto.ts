import { PROOF_LIMITS } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { recoverPhotos, takeInterruptedPurpose } from '../../device/photos';
import { reloadIfPickerIsStuck } from '../../device/picker';
import { usePhone } from '../../phone/context';
import { reportError } from '../../phone/errors';

async function returnToDraft(phone: Phone): Promise<void> {
  if (await reloadIfPickerIsStuck()) return;
  const purpose = takeInterruptedPurpose();
  if (!purpose || !phone.view.task(purpose.assignmentId)) return;
  const { assignmentId, path } = purpose;
  router.navigate(path);
  const names = await recoverPhotos(PROOF_LIMITS.photos - phone.view.draft(assignmentId).photos.length);
  if (names.length > 0) await phone.changeDraft(assignmentId, ({ photos }) => ({ photos: [...photos, ...names] }));
}

/** If the system killed the app while the camera was open, the agent is back at their proof, with the new photo. */
export function useInterruptedPhoto(): void {
  const phone = usePhone();
  useEffect(() => void returnToDraft(phone).catch(reportError), [phone]);
}
