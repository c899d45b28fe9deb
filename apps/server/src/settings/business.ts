import type { Business } from '@field-agent/contract';
import type { Needs } from '../services.ts';

export function describeBusiness({ settings, config }: Needs<'settings' | 'config'>): Business {
  const { name, timeZone, region, currency, support, signupTemplate, failureReasons, chatEnabled } = settings.current;
  return {
    name,
    timeZone,
    region,
    currency,
    support,
    signupTemplate,
    failureReasons,
    chatEnabled,
    vehicleSpeeds: settings.current.vehicleSpeeds,
    mapStyleUrl: config.mapStyleUrl,
  };
}
