import type { Staff } from '@field-agent/contract';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { logOut, refreshLogin } from './logins.ts';
import { setUp } from './setup.ts';
import { logInAgent, logInStaff, signUp } from './sign-in.ts';

export function accountRoutes(route: Router, services: Services): void {
  route('POST /auth/signup', ({ body }) => signUp(services, body));
  route('POST /auth/login', ({ body }) => logInAgent(services, body));
  route('POST /auth/refresh', ({ body }) => refreshLogin(services, body.refreshToken));
  route('POST /auth/logout', ({ caller }) => logOut(services, caller));
  route('POST /office/setup', ({ body }) => setUp(services, body));
  route('POST /office/login', ({ body }) => logInStaff(services, body));
  route('GET /office/me', ({ caller }) => caller as Staff);
}
