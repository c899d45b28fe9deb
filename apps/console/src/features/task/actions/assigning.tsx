import { nextStop, toPoint, TEXT_LIMITS } from '@field-agent/domain';
import { type ReactNode, useState } from 'react';
import { useSettings } from '../../../api/office.ts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.tsx';
import { PlaceField } from '../../places/PlaceField.tsx';
import { AgentSelect } from '../form/AgentSelect.tsx';
import { NO_PLACE } from '../form/values.ts';
import { useTask } from '../useTask.ts';
import { hasGoodsOnBoard } from './goods.ts';
import { type ActionProps, nameOf, useBulk } from './useBulk.tsx';

export function AssignDialog(props: ActionProps): ReactNode {
  const { tasks, onClose } = props;
  const { taskTemplates } = useSettings();
  const [agentId, setAgentId] = useState<string | null>(null);
  const [place, setPlace] = useState(NO_PLACE);
  const bulk = useBulk(props, 'Assigned');
  const needsHandover = tasks.some((task) => hasGoodsOnBoard(task, taskTemplates));
  const handover = needsHandover ? { address: place.address, ...toPoint(place.lat, place.lng) } : undefined;
  const first = useTask(tasks[0]?.id ?? '').data;

  return (
    <ConfirmDialog
      title={`${tasks.every((task) => task.agentId) ? 'Reassign' : 'Assign'} ${nameOf(tasks)}`}
      confirmLabel="Assign"
      pending={bulk.isPending}
      onConfirm={() => agentId && bulk.mutate({ assign: { agentId, handover } })}
      onClose={onClose}
    >
      <AgentSelect
        data-autofocus
        required
        placeholder="Type a name"
        onDemand={tasks.some(({ kind }) => kind === 'on_demand')}
        teamId={tasks.find(({ teamId }) => teamId)?.teamId}
        near={toPoint(place.lat, place.lng) ?? (first && nextStop({ ...first, status: 'assigned' }).point)}
        exceptId={tasks.every((task) => task.agentId === tasks[0]?.agentId) ? tasks[0]?.agentId : null}
        value={agentId}
        onChange={setAgentId}
      />
      {needsHandover && (
        <PlaceField
          required
          label="Handover point"
          description="The goods have been picked up. Both agents are sent here."
          maxLength={TEXT_LIMITS.line}
          value={place}
          onChange={setPlace}
        />
      )}
    </ConfirmDialog>
  );
}

export function UnassignDialog(props: ActionProps): ReactNode {
  const bulk = useBulk(props, 'Unassigned');
  const isOfferedAgain =
    useSettings().dispatchMode === 'automatic' && props.tasks.some(({ kind }) => kind === 'on_demand');
  return (
    <ConfirmDialog
      title={`Unassign ${nameOf(props.tasks)}?`}
      confirmLabel="Unassign"
      pending={bulk.isPending}
      onConfirm={() => bulk.mutate({ unassign: {} })}
      onClose={props.onClose}
    >
      The agent sees it as cancelled.{' '}
      {isOfferedAgain ? 'An on-demand task is then offered to somebody else.' : 'It then waits for you to assign it.'}
    </ConfirmDialog>
  );
}
