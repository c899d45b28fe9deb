// The PIN stays in the task's row, which no agent is ever sent. Only the customer's page shows it.
import { randomInt } from 'node:crypto';
import type { Task } from '@field-agent/contract';
import { canFail, PIN_LIMITS } from '@field-agent/domain';
import { invalidField, notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { newestOf } from '../tasks/assignments.ts';
import type { Ledger } from '../tasks/ledger.ts';
import type { TaskRow } from '../tasks/tables.ts';

export function awaitsPin({ requires, pinConfirmed, endedAt }: Task): boolean {
  return requires?.pin === true && !pinConfirmed && endedAt === null;
}

export function drawPinIfNeeded(ledger: Ledger, task: TaskRow, assignment: Task): void {
  if (task.pin !== null || !awaitsPin(assignment)) return;
  ledger.changeTask(task, { pin: String(randomInt(10 ** PIN_LIMITS.digits)).padStart(PIN_LIMITS.digits, '0') });
}

/** Every check passes here. The same wrong PIN counts once, so a repeated request costs no try. */
export function refuseWrongPin(ledger: Ledger, task: TaskRow, pin: string): Refusal | undefined {
  const wrong = new Set(JSON.parse(task.wrongPins ?? '[]') as string[]);
  if (wrong.size < PIN_LIMITS.wrongTries) {
    if (pin === task.pin) return undefined;
    ledger.changeTask(task, { wrongPins: JSON.stringify([...wrong.add(pin)]) });
  }
  const left = PIN_LIMITS.wrongTries - wrong.size;
  return left > 0 ? new Refusal('wrong_pin', `The PIN is wrong. Tries left: ${left}`) : new Refusal('pin_locked');
}

export function checkPin({ door }: Needs<'door'>, agentId: string, taskId: string, pin: string): Promise<Task> {
  return door.submit({
    taskId,
    agentId,
    decide(ledger) {
      const [task, assignment] = [ledger.task(taskId), newestOf(agentId, ledger.assignments(taskId))];
      if (!task || !assignment) return notFound('task');
      if (!assignment.requires?.pin || !canFail(assignment.status))
        return new Refusal('invalid_step', 'This task takes no PIN now');
      if (assignment.pinConfirmed) return assignment;
      if (pin.length !== PIN_LIMITS.digits) return invalidField('pin', `must have ${PIN_LIMITS.digits} digits`);
      const refusal = refuseWrongPin(ledger, task, pin);
      if (refusal) return refusal;
      ledger.moveTask(task, task);
      return ledger.putAssignment({ ...assignment, pinConfirmed: true });
    },
  });
}
