import { useCallback } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { type Group, GROUP_ORDER } from './arrange.ts';

/** What the board shows. It lives in the URL, so a view can be reloaded, bookmarked and sent to a colleague. */
export type Filters = {
  day?: string;
  q?: string;
  show?: Group;
  agent?: string;
  template?: string;
  team?: string;
  task?: string;
};
export type SetFilters = (change: Filters) => void;

export function useFilters(): [Filters, SetFilters] {
  const [params] = useSearchParams();
  const navigate = useNavigate();
  const setFilters = useCallback<SetFilters>(
    (change) => {
      const next = new URLSearchParams(location.search);
      for (const [name, value] of Object.entries(change)) {
        if (value) next.set(name, value);
        else next.delete(name);
      }
      // At once: as a transition, the answer to a click would wait behind every live update.
      void navigate({ search: next.toString() }, { replace: true, preventScrollReset: true, flushSync: true });
    },
    [navigate],
  );
  const show = GROUP_ORDER.find((group) => group === params.get('show'));
  const [day, q, agent, template, team, task] = ['day', 'q', 'agent', 'template', 'team', 'task'].map(
    (name) => params.get(name) || undefined,
  );
  return [
    { day: day && !Number.isNaN(Date.parse(day)) ? day : undefined, q, show, agent, template, team, task },
    setFilters,
  ];
}
