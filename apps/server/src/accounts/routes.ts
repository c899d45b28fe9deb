import { OFFICE, type Staff } from '@field-agent/contract';
import { admit, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { requestCode } from './codes.ts';
import { originOf, rememberDevice } from './known-devices.ts';
import { networkOf } from './limits.ts';
import { logOut, refreshLogin } from './logins.ts';
import { changePassword, resetForgottenPassword } from './passwords.ts';
import { setUp } from './setup.ts';
import { logInAgent, logInStaff, signUp } from './sign-in.ts';

export function accountRoutes(route: Router, services: Services): void {
  route('POST /auth/signup', async ({ body, request, reply }) =>
    rememberDevice(services, reply, '/auth', await signUp(services, body, networkOf(request.ip))),
  );
  route('POST /auth/login', async ({ body, request, reply }) =>
    rememberDevice(services, reply, '/auth', await logInAgent(services, body, originOf(request))),
  );
  route('POST /auth/code', ({ body, request }) => requestCode(services, body.identifier, networkOf(request.ip)));
  route('POST /auth/password', async ({ body, request }) => {
    const { identifier, code, newPassword } = body;
    return identifier !== undefined && code !== undefined
      ? resetForgottenPassword(services, { identifier, code, newPassword }, originOf(request))
      : changePassword(services, await admit(services.callers, request, ['agent', ...OFFICE], true), body);
  });
  route('POST /auth/refresh', ({ body }) => refreshLogin(services, body.refreshToken));
  route('POST /auth/logout', ({ caller }) => logOut(services, caller));
  route('POST /office/setup', async ({ body, reply }) =>
    rememberDevice(services, reply, '/office/login', await setUp(services, body)),
  );
  route('POST /office/login', async ({ body, request, reply }) =>
    rememberDevice(services, reply, '/office/login', await logInStaff(services, body, originOf(request))),
  );
  route('GET /office/me', ({ caller }) => caller as Staff);
}
