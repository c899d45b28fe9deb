import { existsSync } from 'node:fs';
import { enableCompileCache } from 'node:module';
import { join } from 'node:path';
import { restartWithLeanHeap } from './heap.ts';
import { OperatorError } from './operator-error.ts';

// Beside the program, since in the shared temporary folder another user could plant code.
enableCompileCache(join(import.meta.dirname, '../.cache/compiled'));

type Command = { summary: string; load(): Promise<{ run(args: string[]): Promise<void> }> };

const commands: Record<string, Command> = {
  serve: { summary: 'Serve the API, the app and the console (the default)', load: () => import('./commands/serve.ts') },
  demo: {
    summary: 'Serve a throw-away business with simulated agents at work',
    load: () => import('./commands/demo.ts'),
  },
  import: { summary: 'Create tasks from a CSV or XLSX order sheet', load: () => import('./commands/import.ts') },
  backup: { summary: 'Write the database and files to one archive', load: () => import('./commands/backup.ts') },
  restore: { summary: 'Fill an empty installation from an archive', load: () => import('./commands/restore.ts') },
  doctor: { summary: 'Check the installation, and say what to fix', load: () => import('./commands/doctor.ts') },
  'reset-password': {
    summary: 'Give an owner or dispatcher a new password',
    load: () => import('./commands/reset-password.ts'),
  },
};

const [name = 'serve', ...args] = process.argv.slice(2);
if (['serve', 'backup', 'restore'].includes(name)) restartWithLeanHeap();

try {
  if (existsSync('.env')) process.loadEnvFile();
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (command) await (await command.load()).run(args);
  else if (['help', '--help', '-h'].includes(name)) printHelp();
  else throw new OperatorError(`"${name}" is not a command. Try ${Object.keys(commands).join(', ')} or help.`);
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(`field-agent: ${error.message}`);
  process.exit(1);
}

function printHelp(): void {
  console.log('Usage: field-agent [command]\n');
  for (const [key, { summary }] of Object.entries(commands)) console.log(`  ${key.padEnd(16)}${summary}`);
}
