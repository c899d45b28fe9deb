import { isUnderWay } from '@field-agent/domain';
import { useEffect } from 'react';
import { watchPosition } from '../../device/position';
import { usePhone, useView } from '../../phone/context';

/** The position leaves the phone only while the agent is available or has a task under way. */
export function useDuty(): void {
  const phone = usePhone();
  const onDuty = useView(
    (view) => view.agent()?.available === true || view.currentTasks().some((task) => isUnderWay(task.status)),
  );
  useEffect(() => {
    if (!onDuty) return undefined;
    const watching = watchPosition((body) => void phone.call('PUT /me/position', { body })).catch(console.warn);
    return () => void watching.then((watch) => watch?.remove());
  }, [onDuty, phone]);
}
