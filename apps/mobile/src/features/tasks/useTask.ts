import type { TaskStatus } from '@field-agent/domain';
import type { Phone, ShownTask } from '@field-agent/sync';
import { useLocalSearchParams } from 'expo-router';
import { recentPosition } from '../../device/position';
import { usePhone, useView } from '../../phone/context';

type OpenedTask = {
  assignmentId: string;
  task: ShownTask | undefined;
  step: (status: TaskStatus) => ReturnType<Phone['step']>;
};

/** The task that the route names. */
export function useTask(): OpenedTask {
  const phone = usePhone();
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const task = useView((view) => view.task(assignmentId));
  return { assignmentId, task, step: (status) => phone.step({ assignmentId, status, position: recentPosition() }) };
}
