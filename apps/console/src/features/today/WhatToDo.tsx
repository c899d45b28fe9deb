import type { OfficeTask } from '@field-agent/contract';
import { Alert, Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useBoardAgents, usePositions } from '../../api/board.ts';
import { useFormat } from '../../ui/format.ts';
import type { Concern } from './concerns.ts';
import { CONCERN_LOOKS } from './rows.tsx';

/** Why the selected task needs a person, with the number to call if a call is the usual answer. */
export function WhatToDo({ task, concern }: { task: OfficeTask; concern: Concern }): ReactNode {
  const { when } = useFormat();
  const phone = useBoardAgents().get(task.agentId ?? '')?.phone;
  const position = usePositions().get(task.agentId ?? '');
  const lastHeard = Math.max(...[position, task.events.at(-1)].map((sign) => (sign ? Date.parse(sign.at) : 0)));
  const causes: Record<Concern, string> = {
    nobody_found: 'No available agent is left to ask. Dispatch keeps trying.',
    agent_gone: `${task.agentName} can no longer work on it.`,
    failed: `It failed: ${task.proof?.failureReason ?? task.events.at(-1)?.note}`,
    silent: `${task.agentName} was last heard from at ${when(lastHeard)}.`,
    late: `It was due by ${when(task.scheduledEnd)}.`,
    unanswered: `${task.agentName} has not accepted it yet.`,
    no_agent: `It starts at ${when(task.scheduledStart)}, and has no agent.`,
  };
  return (
    <Alert role="status" color={CONCERN_LOOKS[concern].color} px="sm" py={6}>
      {causes[concern]}{' '}
      {phone && !task.endedAt && (
        <Anchor inherit c="inherit" fw={700} href={`tel:${phone}`}>
          Call the agent on {phone}
        </Anchor>
      )}
    </Alert>
  );
}
