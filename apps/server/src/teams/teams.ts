import type { BodyOf, Settings, Team } from '@field-agent/contract';
import type { Transaction } from '../db/database.ts';
import { nameKey } from '../plain-text.ts';
import { invalidField, notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { writeSettings } from '../settings/store.ts';

const MOST_TEAMS = 200;

type TeamNeeds = Needs<'db' | 'settings' | 'newId'>;
type Named = NonNullable<Settings['teams']>;

export async function listTeams({ db, settings }: TeamNeeds): Promise<Team[]> {
  await settings.reload();
  const rows = await db.query.selectFrom('teamMembers').selectAll().orderBy('teamId').orderBy('agentId').execute();
  const members = Map.groupBy(rows, ({ teamId }) => teamId);
  return settings.current.teams.map((team) => ({
    ...team,
    agentIds: members.get(team.id)?.map(({ agentId }) => agentId) ?? [],
  }));
}

export function addTeam(needs: TeamNeeds, { name, agentIds }: BodyOf<'POST /office/teams'>): Promise<Team> {
  const id = needs.newId();
  return saveTeam(needs, id, agentIds, (teams) => [...teams, { id, name: name.trim() }]);
}

export function changeTeam(needs: TeamNeeds, id: string, change: BodyOf<'PATCH /office/teams/{id}'>): Promise<Team> {
  return saveTeam(needs, id, change.agentIds, (teams) => {
    if (!teams.some((team) => team.id === id)) throw notFound('team');
    return teams.map((team) => (team.id === id ? { id, name: change.name?.trim() ?? team.name } : team));
  });
}

export async function removeTeam({ db, settings }: TeamNeeds, id: string): Promise<object> {
  await db.write(async (tx) => {
    await writeNames(tx, id, (teams) => {
      if (!teams.some((team) => team.id === id)) throw notFound('team');
      return teams.filter((team) => team.id !== id);
    });
    const open = await tx.query
      .selectFrom('tasks')
      .select('serviceCode')
      .where('endedAt', 'is', null)
      .where('teamId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (open) throw new Refusal('team_in_use', `${open.serviceCode} is still open, and names this team`);
    await setMembers(tx, id, []);
  });
  await settings.reload();
  return {};
}

async function saveTeam(
  needs: TeamNeeds,
  id: string,
  agentIds: string[] | undefined,
  change: (teams: Named) => Named,
): Promise<Team> {
  await needs.db.write(async (tx) => {
    await writeNames(tx, id, change);
    if (agentIds) await setMembers(tx, id, agentIds);
  });
  const team = (await listTeams(needs)).find((each) => each.id === id);
  if (!team) throw notFound('team');
  return team;
}

async function writeNames(tx: Transaction, id: string, change: (teams: Named) => Named): Promise<void> {
  await writeSettings(tx, (current) => {
    const teams = change(current.teams);
    if (teams.length > MOST_TEAMS) throw invalidField('name', `would be one more than ${MOST_TEAMS} teams`);
    if (new Set(teams.map(({ name }) => nameKey(name))).size < teams.length)
      throw invalidField('name', 'is used by another team');
    return { teams };
  });
  tx.announce({ kind: 'office', topic: 'teams', id });
}

async function setMembers(tx: Transaction, teamId: string, agentIds: string[]): Promise<void> {
  const agents = await tx.query.selectFrom('agents').select('id').where(tx.isAnyOf('id', agentIds)).execute();
  if (agents.length < new Set(agentIds).size) throw invalidField('agentIds', 'names an agent who does not exist');
  await tx.query.deleteFrom('teamMembers').where('teamId', '=', teamId).execute();
  await tx.insertRows(
    'teamMembers',
    agents.map(({ id }) => ({ teamId, agentId: id })),
  );
}
