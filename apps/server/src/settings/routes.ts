import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { describeBusiness } from './business.ts';
import { changeSettings, setSignupTemplate } from './change-settings.ts';

export function settingsRoutes(route: Router, services: Services): void {
  route('GET /business', () => describeBusiness(services));
  route('GET /signup-template', () => services.settings.current.signupTemplate);
  route('GET /support', () => services.settings.current.support);
  route('GET /office/settings', () => services.settings.current);
  route('PATCH /office/settings', ({ body }) => changeSettings(services, body));
  route('PUT /office/signup-template', ({ body }) => setSignupTemplate(services, body));
}
