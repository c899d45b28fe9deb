import type { Config } from '../config.ts';
import { type Check, CHECKS, type Finding } from '../operations/checks.ts';
import { errorMessage, OperatorError } from '../operator-error.ts';
import { readSettings } from './settings.ts';

export async function run(args: string[]): Promise<void> {
  if (args.length > 0) throw new OperatorError('Usage: field-agent doctor');
  const config = readSettings();
  print('Settings', ['ok', 'Each has a valid form.']);
  for (const check of CHECKS) print(check.name, await examine(check, config));
}

async function examine(check: Check, config: Config): Promise<Finding> {
  try {
    return await check.run(config);
  } catch (error) {
    if (error instanceof OperatorError) return ['FIX', error.message];
    // `fetch` keeps its reason as the cause.
    const reason = errorMessage((error as Error).cause ?? error);
    return ['FIX', `${reason.replace(/\.?\s*$/, '.')} ${check.advice}`];
  }
}

function print(name: string, [verdict, text]: Finding): void {
  console.log(`${verdict.padEnd(6)}${name.padEnd(14)}${text}`);
  if (verdict === 'FIX') process.exitCode = 1;
}
