import type { OfficeChanges, OfficeTopic } from '@field-agent/contract';
import { keepSocketOpen, openWebSocket, setRealTimer } from '@field-agent/contract/client';
import type { Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { storedTokens } from './client.ts';
import { queryClient, type Topic } from './queries.ts';

const REST_BETWEEN_READS = 300;

/** Nothing after a gap, in which anything may have changed. */
type Changes = OfficeChanges | undefined;

const listeners = new Set<(changes: Changes) => void>();

/** Hears of changes before the queries that they affect are read again. */
export function onOfficeChange(listener: (changes: Changes) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps every query current, and says whether the server is in reach. */
export function useLiveUpdates(): boolean {
  const [live, setLive] = useState(true);
  useEffect(() => {
    const socket = keepSocketOpen({
      server: location.origin,
      network: { openSocket: openWebSocket, setTimer: setRealTimer, random: Math.random },
      token: () => storedTokens()?.accessToken,
      onMessage(message) {
        setLive(true);
        if (message.title === 'Ready') spread(undefined);
        if (message.title === 'Office changed') spread(message.data);
      },
      onDrop() {
        setLive(false);
        // Renews the access token, in case that is why the socket was turned away.
        void queryClient.invalidateQueries({ queryKey: ['GET /office/me'] });
      },
    });
    return () => socket.close();
  }, []);
  return live;
}

function spread(changes: Changes): void {
  for (const listener of listeners) listener(changes);
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.meta?.topics.some((topic) => isAffected(topic, changes))) void readAgain(query);
  }
}

function isAffected(topic: Topic, changes: Changes): boolean {
  const [name, id] = topic.split(':') as [OfficeTopic, string?];
  return !changes || (id === undefined ? name in changes : Boolean(changes[name]?.includes(id)));
}

const outdated = new WeakSet<Query>();
const beingRead = new WeakSet<Query>();

/** One read at a time for each query, so that a stream of changes neither floods the server nor starves a slow read. */
async function readAgain(query: Query): Promise<void> {
  outdated.add(query);
  if (beingRead.has(query)) return;
  beingRead.add(query);
  while (outdated.has(query)) {
    // A read that is already under way may have missed the change.
    await query.promise?.catch(() => {});
    outdated.delete(query);
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    await new Promise((resolve) => setTimeout(resolve, REST_BETWEEN_READS));
  }
  beingRead.delete(query);
}
