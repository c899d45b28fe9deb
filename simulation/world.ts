import type { AgentLogin } from '@field-agent/contract';
import type { TaskStatus } from '@field-agent/domain';
import type { Dice } from './dice.ts';
import type { Doorsteps } from './doorstep.ts';
import type { SimulatedServer } from './server.ts';
import type { Timeline } from './timeline.ts';

/** What an agent did, as someone looking over their shoulder would note it. `confirmed`: the screen showed it as done. */
type Noted = { agentId: string; assignmentId: string; confirmed: boolean };
export type NotedTap = Noted & { status: TaskStatus; pictures: string[] };

export type World = {
  time: Timeline;
  dice: Dice;
  server: SimulatedServer;
  /** These logins are the checks' own. No phone has them. */
  agents: AgentLogin[];
  /** False while the network heals. */
  hasFaults: boolean;
  /** The shift's taps, by the note that each carries and its assignment. */
  taps: Map<string, NotedTap>;
  /** The assignments at whose door each picture was taken, by the key that it should get. */
  pictures: Map<string, string[]>;
  doorsteps: Doorsteps;
  /** The shift's tasks. */
  taskIds: string[];
};
