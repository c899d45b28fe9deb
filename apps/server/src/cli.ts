import { enableCompileCache } from 'node:module';
import { join } from 'node:path';
import manifest from '../../../package.json' with { type: 'json' };
import { restartWithLeanHeap } from './heap.ts';
import { loadEnvFile } from './operations/env-file.ts';
import { OperatorError } from './operator-error.ts';

// Beside the program, since in the shared temporary folder another user could plant code.
enableCompileCache(join(import.meta.dirname, '../.cache/compiled'));

type Command = { takes?: string; summary: string; load(): Promise<{ run(args: string[]): Promise<void> }> };

const commands: Record<string, Command> = {
  serve: { summary: 'Serve the API, the app and the console (the default)', load: () => import('./commands/serve.ts') },
  demo: {
    summary: 'Serve a throw-away business with simulated agents at work',
    load: () => import('./commands/demo.ts'),
  },
  import: {
    takes: 'FILE [options]',
    summary: 'Create tasks from a CSV or XLSX sheet. See import --help',
    load: () => import('./commands/import.ts'),
  },
  backup: {
    takes: '[FILE or FOLDER]',
    summary: 'Write the database and files to one archive',
    load: () => import('./commands/backup.ts'),
  },
  restore: {
    takes: '[--check] ARCHIVE',
    summary: 'Fill an empty installation from an archive',
    load: () => import('./commands/restore.ts'),
  },
  doctor: { summary: 'Check the installation, and say what to fix', load: () => import('./commands/doctor.ts') },
  'reset-password': {
    takes: 'EMAIL',
    summary: 'Give an owner or dispatcher a new password',
    load: () => import('./commands/reset-password.ts'),
  },
};

// A DATA_DIR that its owner made is usually open to every user of the machine.
process.umask(0o077);

const [name = 'serve', ...args] = process.argv.slice(2);
if (['serve', 'import', 'backup', 'restore'].includes(name)) restartWithLeanHeap();

try {
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (name === '--version') console.log(manifest.version);
  else if (['help', '--help', '-h'].includes(name) || (name !== 'import' && args.includes('--help'))) printHelp();
  else if (command) {
    loadEnvFile();
    await (await command.load()).run(args);
  } else throw new OperatorError(`"${name}" is not a command. Try ${Object.keys(commands).join(', ')} or help.`);
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(`field-agent: ${error.message}`);
  process.exit(1);
}

function printHelp(): void {
  console.log('Usage: field-agent [command], or field-agent --version\n');
  for (const [key, { takes = '', summary }] of Object.entries(commands))
    console.log(`  ${`${key} ${takes}`.padEnd(27)}${summary}`);
  console.log('\nSettings come from the environment, and from .env in this folder.');
}
