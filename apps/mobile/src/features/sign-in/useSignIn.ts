import type { AgentLogin, Business } from '@field-agent/contract';
import type { Client, Result } from '@field-agent/contract/client';
import { useEffect, useMemo, useState } from 'react';
import { usePhone } from '../../phone/context';
import { explainSignInFailure } from '../../phone/errors';
import { useChosenServer } from './chosen-server';

type SignIn = {
  client: Client;
  /** Begins the login that the server gave, or resolves with why it gave none. */
  enter(result: Result<AgentLogin>): Promise<string | void>;
};

export function useSignIn(): SignIn {
  const phone = usePhone();
  const server = useChosenServer() ?? '';
  return useMemo(
    () => ({
      client: phone.clientFor(server),
      enter: async (result) =>
        result.kind === 'ok' ? phone.signIn(server, result.value) : explainSignInFailure(result),
    }),
    [phone, server],
  );
}

/** The chosen server's business. It is loading while there is neither a business nor a failure. */
export function useBusiness(): { business?: Business; failure?: string; retry: () => void } {
  const { client } = useSignIn();
  const [answer, setAnswer] = useState<{ from: Client; result: Result<Business> }>();
  const result = answer?.from === client ? answer.result : undefined;
  useEffect(() => {
    if (result) return undefined;
    let wanted = true;
    void client('GET /business', {}).then((reply) => wanted && setAnswer({ from: client, result: reply }));
    return () => void (wanted = false);
  }, [client, result]);

  const retry = (): void => setAnswer(undefined);
  return result?.kind === 'ok'
    ? { business: result.value, retry }
    : { failure: result && explainSignInFailure(result), retry };
}
