import type { BoardTask } from '@field-agent/contract';
import { Badge, Button, Group } from '@mantine/core';
import { FileClock, OctagonAlert, TriangleAlert, UserPlus } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { counted, duration, useFormat } from '../../ui/format.ts';
import { ServiceCode } from '../../ui/ServiceCode.tsx';
import { StatusBadge } from '../task/StatusBadge.tsx';
import { customerOf } from '../task/wording.ts';
import type { Notice } from './arrange.ts';
import type { Concern } from './concerns.ts';
import { LostTaskEvidence } from './LostTaskEvidence.tsx';
import classes from './today.module.css';

export const CONCERN_LOOKS: Record<Concern, { label: string; color: 'red' | 'yellow' }> = {
  nobody_found: { label: 'Nobody found', color: 'red' },
  agent_gone: { label: 'Agent deactivated', color: 'red' },
  failed: { label: 'Retry or dismiss', color: 'red' },
  silent: { label: 'Agent silent', color: 'yellow' },
  late: { label: 'Late', color: 'yellow' },
  unanswered: { label: 'Not answered', color: 'yellow' },
  no_agent: { label: 'Needs an agent', color: 'yellow' },
};

type TaskRowProps = {
  task: BoardTask;
  concern: Concern | undefined;
  agentName: string | undefined;
  now: number;
  isSelected: boolean;
  isTicked: boolean;
  /** The one row that Tab stops at. Arrow keys lead to the others. */
  isCurrent: boolean;
  onSelect: (id: string) => void;
  onTick: (id: string, asRange: boolean) => void;
};

export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactNode {
  const { task, concern, agentName, now, isSelected, isTicked, isCurrent, onSelect, onTick } = props;
  const window = useFormat().window(task.scheduledStart, task.scheduledEnd);
  const tabIndex = isCurrent ? 0 : -1;
  const whereTo = [task.customerName && task.customerAddress, task.merchantName && `from ${task.merchantName}`];
  return (
    <div className={classes.row} data-selected={isSelected || undefined}>
      <input
        className={classes.tick}
        type="checkbox"
        aria-label={`Tick ${task.serviceCode}`}
        tabIndex={tabIndex}
        checked={isTicked}
        onChange={({ nativeEvent }) => onTick(task.id, (nativeEvent as MouseEvent).shiftKey)}
      />
      <div>
        <ServiceCode code={task.serviceCode} taskId={task.id} tabIndex={tabIndex} />
        <span className={classes.quiet}>{window}</span>
      </div>
      <button
        type="button"
        className={classes.opener}
        data-opens={task.id}
        aria-pressed={isSelected}
        tabIndex={tabIndex}
        onClick={() => onSelect(task.id)}
      >
        <b className={classes.line}>{customerOf(task)}</b>
        <span className={classes.quiet}>{whereTo.filter(Boolean).join(', ')}</span>
      </button>
      <div className={classes.concern}>
        {concern && <ConcernBadge concern={concern} lateBy={now - Date.parse(task.scheduledEnd)} />}
      </div>
      <div>
        <StatusBadge status={task.status} templateId={task.templateId} />
        <span className={classes.quiet}>{agentName}</span>
      </div>
    </div>
  );
});

const ConcernBadge = memo(function ConcernBadge({ concern, lateBy }: { concern: Concern; lateBy: number }): ReactNode {
  const { label, color } = CONCERN_LOOKS[concern];
  const Icon = color === 'red' ? OctagonAlert : TriangleAlert;
  return (
    <Badge variant="filled" color={color} leftSection={<Icon size={13} strokeWidth={2.5} />}>
      {concern === 'late' ? `${label} ${duration(lateBy)}` : label}
    </Badge>
  );
});

export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { icon, title, detail, to } = wordingOf(notice);
  return (
    <div className={classes.row}>
      {icon}
      <div className={classes.notice}>
        <b className={classes.line}>{title}</b>
        <span className={classes.quiet}>{detail}</span>
      </div>
      <Group>
        {to ? (
          <Button component={Link} to={to} size="xs" color="yellow">
            Review
          </Button>
        ) : (
          notice.kind === 'evidence' && <LostTaskEvidence {...notice.evidence} />
        )}
      </Group>
    </div>
  );
}

function wordingOf(notice: Notice): { icon: ReactNode; title: string; detail: string; to?: string } {
  if (notice.kind === 'evidence') {
    const { taskId, serviceCode, agentName } = notice.evidence;
    return {
      icon: <FileClock size={18} />,
      title: `Late evidence for ${serviceCode ?? 'a task that this server lacks'}`,
      detail: `${agentName} recorded work that could no longer be applied`,
      to: serviceCode ? `/tasks/${taskId}` : undefined,
    };
  }
  const { agents } = notice;
  return {
    icon: <UserPlus size={18} />,
    title: `${counted(agents.length, 'sign-up')} to approve`,
    detail: agents
      .slice(0, 10)
      .map(({ name }) => name)
      .join(', '),
    to: agents.length === 1 ? `/agents/${agents[0]?.id}` : '/agents',
  };
}
