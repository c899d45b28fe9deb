import type { BoardTask, TaskTemplate } from '@field-agent/contract';
import { isRequest } from '@field-agent/domain';
import { Button, type ButtonProps } from '@mantine/core';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';
import { useSettings } from '../../../api/office.ts';
import { AssignDialog, UnassignDialog } from './assigning.tsx';
import { EditDialog, RetryDialog } from './editing.tsx';
import { CancelDialog, CloseDialog, DismissFailureDialog } from './ending.tsx';
import { hasGoodsOnBoard } from './goods.ts';
import type { ActionProps } from './useBulk.tsx';

type TaskAction = {
  label: string;
  Dialog: ComponentType<ActionProps>;
  fits(task: BoardTask, templates: TaskTemplate[]): boolean;
  /** The one that a task in this state most likely needs. */
  isMain?: boolean;
};

const isOpen = (task: BoardTask): boolean => task.endedAt === null;
const isHeld = (task: BoardTask): boolean => isOpen(task) && task.agentId !== null;
const canRetry = ({ status, retriedAsId, erasedAt }: BoardTask): boolean =>
  (status === 'failed' || status === 'cancelled') && !retriedAsId && !erasedAt;

const ASSIGN: TaskAction = { label: 'Assign', Dialog: AssignDialog, fits: isOpen, isMain: true };
const REASSIGN: TaskAction = { label: 'Reassign', Dialog: AssignDialog, fits: isOpen };
const OTHER_ACTIONS: TaskAction[] = [
  { label: 'Retry', Dialog: RetryDialog, fits: canRetry, isMain: true },
  { label: 'Dismiss failure', Dialog: DismissFailureDialog, fits: (task) => task.failureOpen },
  {
    label: 'Unassign',
    Dialog: UnassignDialog,
    fits: (task, templates) => isHeld(task) && !hasGoodsOnBoard(task, templates),
  },
  { label: 'Edit', Dialog: EditDialog, fits: isOpen },
  { label: 'Close for agent', Dialog: CloseDialog, fits: (task) => isHeld(task) && !isRequest(task) },
  { label: 'Cancel', Dialog: CancelDialog, fits: isOpen },
];

type Props = { tasks: BoardTask[]; size?: ButtonProps['size']; onDone?: (ids: string[]) => void };

/** What can be done to one task or many. An action goes to those of them that it fits. */
export function TaskActions({ tasks, size, onDone }: Props): ReactNode {
  const { taskTemplates } = useSettings();
  const [chosen, choose] = useState<TaskAction & { tasks: BoardTask[] }>();
  const close = (): void => choose(undefined);
  const actions = useMemo(
    () =>
      [tasks.some(({ status }) => status === 'unassigned') ? ASSIGN : REASSIGN, ...OTHER_ACTIONS]
        .map((action) => ({ ...action, tasks: tasks.filter((task) => action.fits(task, taskTemplates)) }))
        .filter((action) => action.tasks.length > 0),
    [tasks, taskTemplates],
  );

  return (
    <>
      {actions.map((action) => (
        <Button
          key={action.label}
          size={size}
          variant={action.isMain ? 'filled' : 'default'}
          onClick={() => choose(action)}
        >
          {action.label}
          {action.tasks.length < tasks.length && ` (${action.tasks.length.toLocaleString()})`}
        </Button>
      ))}
      {chosen && (
        <chosen.Dialog
          tasks={chosen.tasks}
          onClose={close}
          onDone={(ids) => {
            close();
            onDone?.(ids);
          }}
        />
      )}
    </>
  );
}
