import { toIso } from '@field-agent/domain';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { boardAgents, positionsOnDuty } from './agents.ts';
import { searchTasks } from './search.ts';
import { boardTasks } from './tasks.ts';

export function boardRoutes(route: Router, services: Services): void {
  const { db, clock, publicUrl } = services;
  route('GET /office/board/tasks', ({ query }) => boardTasks(services, query));
  route('GET /office/board/search', ({ query }) => searchTasks(db, query));
  route('GET /office/board/agents', async () => ({ agents: await boardAgents(db) }));
  route('GET /office/board/positions', async () => ({
    positions: await positionsOnDuty(db),
    serverTime: toIso(clock()),
  }));
  route('GET /office/first-run', async () => {
    const anyTask = await db.query.selectFrom('tasks').select('id').limit(1).executeTakeFirst();
    return { publicUrl: publicUrl(), hasTasks: anyTask !== undefined };
  });
}
