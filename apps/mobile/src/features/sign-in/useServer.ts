import type { AgentLogin, Business } from '@field-agent/contract';
import type { Client, Result } from '@field-agent/contract/client';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { builtInServer } from '../../device/server-address';
import { usePhone } from '../../phone/context';

type Server = {
  business: Business | undefined;
  /** Resolves with what to tell the agent, if the server gave no login. */
  signIn(ask: (client: Client) => Promise<Result<AgentLogin>>): Promise<string | undefined>;
};

export function useServer(): Server {
  const { t } = useTranslation();
  const phone = usePhone();
  const address = builtInServer ?? '';
  const [business, setBusiness] = useState<Business>();
  useEffect(() => {
    void phone
      .clientFor(address)('GET /business', {})
      .then((result) => result.kind === 'ok' && setBusiness(result.value));
  }, [phone, address]);

  return {
    business,
    async signIn(ask) {
      const result = await ask(phone.clientFor(address));
      if (result.kind === 'ok') return phone.signIn(address, result.value).then(() => undefined);
      if (result.kind === 'unreachable' || result.problem.status >= 500) return t("Can't reach sign-in, try again");
      if (result.problem.code === 'wrong_credentials') return t('Wrong email/number or password');
      return result.problem.code === 'account_exists'
        ? t('Account already exists, log in instead')
        : result.problem.detail;
    },
  };
}
