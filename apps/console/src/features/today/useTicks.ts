import type { BoardTask } from '@field-agent/contract';
import { useMemo, useState } from 'react';
import type { TaskEntry } from './arrange.ts';

export type Ticks = {
  ids: Set<string>;
  /** Only those in view, so that an action never reaches a task that a filter hides. */
  tasks: BoardTask[];
  set(ids: string[], isTicked: boolean): void;
  /** With `asRange`, also every task between this one and the one toggled before. */
  toggle(id: string, asRange: boolean): void;
  clear(): void;
};

export function useTicks(shown: TaskEntry[]): Ticks {
  const [ids, setIds] = useState(new Set<string>());
  const [lastId, setLastId] = useState<string>();
  const tasks = useMemo(() => shown.filter(({ key }) => ids.has(key)).map(({ task }) => task), [shown, ids]);

  function set(changed: string[], isTicked: boolean): void {
    setIds((before) => (isTicked ? before.union(new Set(changed)) : before.difference(new Set(changed))));
  }

  function toggle(id: string, asRange: boolean): void {
    const order = shown.map(({ key }) => key);
    const ends = [id, asRange ? lastId : id].map((end) => order.indexOf(end ?? id)).filter((index) => index >= 0);
    set(order.slice(Math.min(...ends), Math.max(...ends) + 1), !ids.has(id));
    setLastId(id);
  }

  return { ids, tasks, set, toggle, clear: () => setIds(new Set()) };
}
