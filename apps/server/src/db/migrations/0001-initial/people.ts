import { primary, required, type SchemaTools } from '../../schema.ts';

export async function createAccountTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('side', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('stateSince', 'bigint', required)
    .addColumn('wasApproved', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('email', key)
    .addColumn('phone', key)
    .addColumn('passwordHash', 'text')
    .addColumn('inviteExpiresAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('usersByEmail', ['email', 'side'])
    .addUniqueConstraint('usersByPhone', ['phone', 'side'])
    .execute();
  await schema.createIndex('usersByState').on('users').columns(['side', 'state']).execute();
  await schema
    .createTable('tokens')
    .addColumn('hash', key, primary)
    .addColumn('kind', 'text', required)
    .addColumn('loginId', key, required)
    .addColumn('userId', key, required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('loginEndedAt', 'bigint')
    .execute();
  await schema.createIndex('tokensByUser').on('tokens').columns(['userId', 'loginId']).execute();
  await schema.createTable('setupTokens').addColumn('hash', key, primary).execute();
  await schema
    .createTable('codes')
    .addColumn('userId', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('hash', key, required)
    .addColumn('address', 'text', required)
    .addColumn('wrongGuesses', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('codesByUser', ['userId', 'kind'])
    .execute();
  await schema
    .createTable('rateLimits')
    .addColumn('key', key, primary)
    .addColumn('used', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
  await schema.createIndex('rateLimitsByReset').on('rateLimits').column('resetsAt').execute();
  await schema
    .createTable('apiKeys')
    .addColumn('id', key, primary)
    .addColumn('hash', key, (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('ending', 'text', required)
    .addColumn('byName', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('revokedAt', 'bigint')
    .execute();
  await schema
    .createTable('audit')
    .addColumn('id', key, primary)
    .addColumn('at', 'bigint', required)
    .addColumn('actorId', key, required)
    .addColumn('actorName', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('subjectId', key)
    .addColumn('fields', 'text', required)
    .addColumn('finished', 'integer', required)
    .execute();
  await schema.createIndex('auditByActor').on('audit').columns(['actorId', 'id']).execute();
  await schema.createIndex('auditBySubject').on('audit').columns(['subjectId', 'id']).execute();
}

export async function createAgentTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('agents')
    .addColumn('id', key, primary)
    .addColumn('photoKey', key)
    .addColumn('vehicleType', 'text', required)
    .addColumn('vehiclePlate', 'text', required)
    .addColumn('vehicleColour', 'text', required)
    .addColumn('available', 'integer', required)
    .addColumn('missedRequests', 'integer', required)
    .addColumn('idleSince', 'bigint', required)
    .addColumn('shiftEndsAt', 'bigint')
    .addColumn('timeZone', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('templateId', key)
    .addColumn('templateAnswers', 'text', required)
    .addColumn('changeCounter', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await schema
    .createTable('positions')
    .addColumn('agentId', key, primary)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('at', 'bigint', required)
    .execute();
}

export async function createTeamTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('teamMembers')
    .addColumn('teamId', key, required)
    .addColumn('agentId', key, required)
    .addPrimaryKeyConstraint('membersByTeam', ['teamId', 'agentId'])
    .execute();
  await schema.createIndex('teamsByMember').on('teamMembers').column('agentId').execute();
}
