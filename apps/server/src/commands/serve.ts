import { issueSetupToken } from '../accounts/setup.ts';
import { beOnlyServer } from '../operations/only-server.ts';
import { OperatorError } from '../operator-error.ts';
import { startServer } from '../server.ts';
import { readSettings } from './settings.ts';

export async function run(args: string[]): Promise<void> {
  if (args.length > 0) throw new OperatorError('serve takes no arguments. Settings come from the environment or .env.');
  const config = readSettings();
  await beOnlyServer(config);
  const server = await startServer(config);
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.stop());

  const url = server.services.publicUrl();
  const setupToken = await issueSetupToken(server.services);
  // Logs go to standard error, so the link's token is in none of them.
  console.log(
    [
      '\nField Agent Delivery is running.\n',
      ...(server.services.settings.isPaused ? ['It was restored. Resume offers and messages in the console.\n'] : []),
      ...(setupToken ? [`  Set up   ${url}/console/setup#${setupToken}`] : []),
      `  Console  ${url}/console`,
      `  App      ${url}/app`,
      `  API      ${url}/docs\n`,
    ].join('\n'),
  );
}
