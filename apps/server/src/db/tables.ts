import type { AccountTables } from '../accounts/tables.ts';
import type { AgentTables } from '../agents/tables.ts';
import type { BackupTables } from '../backups/tables.ts';
import type { CashTables } from '../cash/tables.ts';
import type { ChatTables } from '../chat/tables.ts';
import type { ImportTables } from '../imports/tables.ts';
import type { JobTables } from '../jobs/tables.ts';
import type { MessageTables } from '../messages/tables.ts';
import type { PayTables } from '../pay/tables.ts';
import type { PlaceTables } from '../places/tables.ts';
import type { PrivacyTables } from '../privacy/tables.ts';
import type { SettingsTables } from '../settings/tables.ts';
import type { TaskTables } from '../tasks/tables.ts';
import type { TeamTables } from '../teams/tables.ts';
import type { TrackingTables } from '../tracking/tables.ts';
import type { UploadTables } from '../uploads/tables.ts';
import type { WebhookTables } from '../webhooks/tables.ts';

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
