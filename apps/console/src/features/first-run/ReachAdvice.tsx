import { Alert, Code, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Reach } from './reach.ts';

const FAULTS = {
  only_this_computer: 'works only on the computer that runs the server.',
  plain_http: "is plain HTTP, over which a phone's browser allows no location, notifications or offline use.",
  address_not_set: 'is not the HTTPS address at which you opened this console.',
};

export function ReachAdvice({ reach, publicUrl }: { reach: Reach; publicUrl: string }): ReactNode {
  const address = <Code>{publicUrl}</Code>;
  if (reach === 'https') return <Text>Phones are sent to {address}.</Text>;
  return (
    <Alert color="yellow" icon={<TriangleAlert />} title="Phones cannot use this server yet">
      Its address, {address}, {FAULTS[reach]}{' '}
      {reach === 'address_not_set' ? (
        <>
          Put <Code>PUBLIC_URL={location.origin}</Code> in <Code>.env</Code> and start the server again.
        </>
      ) : (
        <>
          Point a domain at this computer and put an HTTPS proxy in front of it, for example Caddy:
          <Code block my="xs" style={{ whiteSpace: 'pre-wrap' }}>
            caddy reverse-proxy --from fleet.example.com --to {new URL(publicUrl).host}
          </Code>
          An HTTPS tunnel does too. Then put <Code>PUBLIC_URL=https://fleet.example.com</Code> in <Code>.env</Code> and
          start the server again. Until then you can try everything below in a second window here.
        </>
      )}
    </Alert>
  );
}
