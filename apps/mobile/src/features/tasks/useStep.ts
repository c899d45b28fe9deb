import type { TaskStatus } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';
import { recentPosition } from '../../device/position';
import { usePhone } from '../../phone/context';

type TakeStep = (task: { assignmentId: string }, status: TaskStatus, note?: string) => ReturnType<Phone['step']>;

export function useStep(): TakeStep {
  const phone = usePhone();
  return ({ assignmentId }, status, note) => phone.step({ assignmentId, status, note, position: recentPosition() });
}
