import type { PlannedRound } from '@field-agent/contract';
import { type Day, type DayTask, planDay } from '@field-agent/dispatch';
import { toIso } from '@field-agent/domain';
import { answer, takeOrder } from '../workers/inside.ts';

export type DayToPlan = Day<DayTask & { id: string; serviceCode: string }>;

const day = await takeOrder<DayToPlan>();
const rounds = planDay(day).map(({ agentId, metres, stops }): PlannedRound => ({
  agentId,
  metres: Math.round(metres),
  taskIds: stops.filter(({ kind, task }) => kind === 'drop' && task.agentId === null).map(({ task }) => task.id),
  stops: stops.map(({ task, kind, name, address, point, expectedAt, late }) => ({
    taskId: task.id,
    serviceCode: task.serviceCode,
    kind,
    name,
    address,
    point,
    expectedAt: toIso(expectedAt),
    late,
    held: task.agentId !== null,
  })),
}));
answer(rounds);
