import { DAY } from '@field-agent/domain';
import { useMemo } from 'react';
import { useReading } from '../../device/reading';
import { storedPreference } from '../../phone/preference';

const REMEMBER_FOR = 14 * DAY;

/** When each notice was acknowledged, by its id. */
const seen = storedPreference('seen-notices');

const parse = (json: string | null): Record<string, number> => JSON.parse(json ?? '{}') as Record<string, number>;

export function markSeen(ids: string[]): void {
  const now = Date.now();
  const recent = Object.entries(parse(seen.get())).filter(([, at]) => at > now - REMEMBER_FOR);
  seen.set(JSON.stringify(Object.fromEntries([...recent, ...ids.map((id) => [id, now])])));
}

export function useIsNew(): (id: string) => boolean {
  const json = useReading(seen);
  return useMemo(() => {
    const times = parse(json);
    return (id) => times[id] === undefined;
  }, [json]);
}
