import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { chatForAgent, listChat, listThreads } from './queries.ts';
import { markRead } from './threads.ts';
import { announce, writeToAgent, writeToDispatch } from './writing.ts';

export function chatRoutes(route: Router, services: Services): void {
  const { db, clock } = services;
  route('POST /chat', ({ caller, body }) => writeToDispatch(services, caller.id, body));
  route('POST /chat/read', async ({ caller, body }) => ({
    chat: await chatForAgent(db, caller.id, await markRead(services, caller.id, 'office', body.ids), clock()),
  }));
  route('GET /office/chat', async () => ({ threads: await listThreads(db) }));
  route('GET /office/agents/{id}/chat', ({ params, query }) => listChat(db, params.id, query));
  route('POST /office/agents/{id}/chat', ({ caller, params, body }) =>
    writeToAgent(services, params.id, body, caller.name),
  );
  route('POST /office/agents/{id}/chat/read', async ({ params, body }) => {
    await markRead(services, params.id, 'agent', body.ids);
    return {};
  });
  route('POST /office/announcements', ({ caller, body }) => announce(services, body, caller.name));
}
