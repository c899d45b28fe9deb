// The sentence that the console shows beside a task.
import type { Offer, Wait } from '@field-agent/dispatch';
import { MINUTE } from '@field-agent/domain';

export function whyOffered({ why, minutesAway }: Offer, name: string): string {
  const soon = `in about ${Math.max(1, minutesAway)} min`;
  switch (why) {
    case 'free':
      return `${name} was free and could be there ${soon}.`;
    case 'finishing':
      return `${name} could be there ${soon}, after finishing other work.`;
    case 'same_pickup':
      return `${name} was going to the same pickup, and has room for this too.`;
    case 'no_position':
      return `${name} was free, and no free agent had a recent position.`;
    case 'no_coordinates':
      return `${name} was free and next in turn. The task has no coordinates to choose by.`;
  }
}

export function whyWaiting(wait: Wait, nameOf: (agentId: string) => string, now: number, hasTeam: boolean): string {
  switch (wait.why) {
    case 'nobody_available':
      return 'No agent is available.';
    case 'all_asked':
      return hasTeam ? 'No available agent of its team is left to ask.' : 'No available agent is left to ask.';
    case 'shifts_end':
      return 'No available agent can pick it up before their shift ends.';
    case 'too_early':
      return 'It is not due for pickup yet, and will be offered in time for the ride there.';
    case 'all_busy':
      return 'Every available agent is busy, and other tasks are ahead of this one.';
    case 'agent_busy': {
      // In steps of five, so that the task is not rewritten every minute.
      const minutes = 5 * Math.max(1, Math.ceil((wait.until - now) / (5 * MINUTE)));
      return `Waiting for ${nameOf(wait.agentId)}, who is busy and should be free within ${minutes} min.`;
    }
  }
}
