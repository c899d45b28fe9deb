import { type AccountTables, createAccountTables } from '../accounts/tables.ts';
import { type AgentTables, createAgentTables } from '../agents/tables.ts';
import { type BackupTables, createBackupTables } from '../backups/tables.ts';
import { type CashTables, createCashTables } from '../cash/tables.ts';
import { type ChatTables, createChatTables } from '../chat/tables.ts';
import { createImportTables, type ImportTables } from '../imports/tables.ts';
import { createJobTables, type JobTables } from '../jobs/tables.ts';
import { createMessageTables, type MessageTables } from '../messages/tables.ts';
import { createPayTables, type PayTables } from '../pay/tables.ts';
import { createPlaceTables, type PlaceTables } from '../places/tables.ts';
import { createPrivacyTables, type PrivacyTables } from '../privacy/tables.ts';
import { createSettingsTables, type SettingsTables } from '../settings/tables.ts';
import { createTaskTables, type TaskTables } from '../tasks/tables.ts';
import { createTeamTables, type TeamTables } from '../teams/tables.ts';
import { createTrackingTables, type TrackingTables } from '../tracking/tables.ts';
import { createUploadTables, type UploadTables } from '../uploads/tables.ts';
import { createWebhookTables, type WebhookTables } from '../webhooks/tables.ts';
import type { SchemaTools } from './schema.ts';

export type Tables = SettingsTables &
  AccountTables &
  AgentTables &
  TaskTables &
  UploadTables &
  PayTables &
  CashTables &
  ChatTables &
  TeamTables &
  JobTables &
  BackupTables &
  PrivacyTables &
  PlaceTables &
  ImportTables &
  TrackingTables &
  WebhookTables &
  MessageTables;

/** The initial migration. Each subject keeps its part beside its queries. */
export async function createTables(tools: SchemaTools): Promise<void> {
  await createSettingsTables(tools);
  await createAccountTables(tools);
  await createAgentTables(tools);
  await createTaskTables(tools);
  await createUploadTables(tools);
  await createPayTables(tools);
  await createCashTables(tools);
  await createChatTables(tools);
  await createTeamTables(tools);
  await createJobTables(tools);
  await createBackupTables(tools);
  await createPrivacyTables(tools);
  await createPlaceTables(tools);
  await createImportTables(tools);
  await createTrackingTables(tools);
  await createWebhookTables(tools);
  await createMessageTables(tools);
}
