import type { Team } from '@field-agent/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from '../../api/client.ts';

export function useTeams(enabled = true): UseQueryResult<{ teams: Team[] }> {
  return useQuery({
    queryKey: ['teams'],
    queryFn: () => call('GET /office/teams', {}),
    meta: { topics: ['teams'] },
    enabled,
  });
}

/** With no team, everybody is in it. */
export function useIsInTeam(teamId: string | null | undefined): (agentId: string) => boolean {
  const teams = useTeams(Boolean(teamId)).data?.teams;
  return useMemo(() => {
    const members = new Set(teams?.find(({ id }) => id === teamId)?.agentIds);
    return (agentId) => !teamId || members.has(agentId);
  }, [teams, teamId]);
}
