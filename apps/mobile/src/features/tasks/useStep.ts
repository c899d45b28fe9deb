import type { TaskStatus } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';
import { recentPosition } from '../../device/position';
import { usePhone } from '../../phone/context';

type Assigned = { assignmentId: string };
type TakeStep = (
  task: Assigned & { alongWith?: Assigned[] },
  status: TaskStatus,
  note?: string,
) => ReturnType<Phone['step']>;

export function useStep(): TakeStep {
  const phone = usePhone();
  return ({ assignmentId, alongWith }, status, note) =>
    phone.step({
      assignmentId,
      alongWith: alongWith?.map((other) => other.assignmentId),
      status,
      note,
      position: recentPosition(),
    });
}
