import { concurrently } from 'concurrently';
import { copyUnbundled } from '../build.ts';
import { MOBILE, QUIET_EXPO, ROOT } from '../programs.ts';

const port = Number(process.env.PORT || 4000);
const [serverPort, metroPort] = [port + 1, port + 2];

copyUnbundled();
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --watch apps/server/src/cli.ts',
      env: { PORT: serverPort, PUBLIC_URL: `http://127.0.0.1:${port}` },
    },
    {
      name: 'console',
      command: `vite apps/console --host 127.0.0.1 --port ${port} --strictPort --logLevel warn`,
      env: { DEV_SERVER_URL: `http://127.0.0.1:${serverPort}`, DEV_METRO_URL: `http://localhost:${metroPort}` },
    },
    { name: 'app', command: `expo start --localhost --port ${metroPort}`, cwd: MOBILE, env: QUIET_EXPO },
  ],
  { cwd: ROOT, killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
await result.catch(() => (process.exitCode = 1));
