/** The teams' names are in the settings, where checking a task costs no query. */
export type TeamTables = { teamMembers: { teamId: string; agentId: string } };
