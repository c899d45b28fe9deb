import { findProgram, installFromDebian, IS_ROOT_ON_DEBIAN, run } from './programs.ts';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** For Playwright. With no `executablePath` it uses its own Chromium. */
export function browserOptions(): { executablePath: string | undefined; args: string[] } {
  return {
    executablePath: process.env.CHROME_PATH || findProgram(BROWSERS),
    // No name but this machine's resolves, so neither a page nor the browser itself reaches further.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--disable-quic'],
  };
}

export async function installBrowserIfMissing(): Promise<void> {
  if (browserOptions().executablePath) return;
  if (IS_ROOT_ON_DEBIAN) await installFromDebian(['chromium', 'fonts-noto-core']);
  else await run('playwright', ['install', 'chromium']);
}
