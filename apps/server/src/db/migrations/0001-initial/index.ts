// A released migration never changes, so it uses nothing from the code around it.
import type { SchemaTools } from '../../schema.ts';
import { createChatTables, createMessageTables, createWebhookTables } from './messages.ts';
import { createCashTables, createPayTables } from './money.ts';
import { createBackupTables, createJobTables, createSettingsTables } from './operations.ts';
import { createAccountTables, createAgentTables, createTeamTables } from './people.ts';
import {
  createImportTables,
  createPlaceTables,
  createPrivacyTables,
  createTaskTables,
  createTrackingTables,
  createUploadTables,
} from './tasks.ts';

export async function createTables(tools: SchemaTools): Promise<void> {
  await createAccountTables(tools);
  await createAgentTables(tools);
  await createTeamTables(tools);
  await createTaskTables(tools);
  await createUploadTables(tools);
  await createPrivacyTables(tools);
  await createPlaceTables(tools);
  await createImportTables(tools);
  await createTrackingTables(tools);
  await createPayTables(tools);
  await createCashTables(tools);
  await createChatTables(tools);
  await createMessageTables(tools);
  await createWebhookTables(tools);
  await createSettingsTables(tools);
  await createJobTables(tools);
  await createBackupTables(tools);
}
