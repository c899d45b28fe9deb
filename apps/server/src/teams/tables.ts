import { required, type SchemaTools } from '../db/schema.ts';

/** The teams' names are in the settings, where checking a task costs no query. */
export type TeamTables = { teamMembers: { teamId: string; agentId: string } };

export async function createTeamTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('teamMembers')
    .addColumn('teamId', key, required)
    .addColumn('agentId', key, required)
    .addPrimaryKeyConstraint('membersByTeam', ['teamId', 'agentId'])
    .execute();
  await schema.createIndex('teamsByMember').on('teamMembers').column('agentId').execute();
}
