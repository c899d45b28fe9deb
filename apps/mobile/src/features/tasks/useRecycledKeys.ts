import { useState } from 'react';

/**
 * Gives each id a key. An id that stays keeps its key, so a row never becomes another task under a thumb.
 * A new id takes over the key of one that left, so another day or filter refills rows instead of building them.
 */
export function useRecycledKeys(ids: string[]): (id: string) => number {
  const [holders, setHolders] = useState(ids);
  const newcomers = ids.filter((id) => !holders.includes(id));
  if (newcomers.length > 0) setHolders(handOver(holders, ids, newcomers));
  return (id) => holders.indexOf(id);
}

function handOver(holders: string[], ids: string[], newcomers: string[]): string[] {
  const waiting = [...newcomers];
  return holders.map((id) => (ids.includes(id) ? id : (waiting.shift() ?? id))).concat(waiting);
}
