import type { Invite } from '@field-agent/contract';
import { Button, Code, CopyButton, Group, Stack, Text } from '@mantine/core';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/Dialog.tsx';
import { useFormat } from '../../ui/format.ts';

type Props = { title: string; secret: string | null; large?: boolean; onClose: () => void; children: ReactNode };

/** Shows what the server gives only once, for the reader to pass on. */
export function HandOver({ title, secret, large, onClose, children }: Props): ReactNode {
  return (
    <Dialog title={title} size={large || !secret ? 'md' : 'lg'} onClose={onClose} closeOnClickOutside={false}>
      <Stack>
        <Text component="div">{children}</Text>
        {secret && (
          <Code
            block
            tabIndex={0}
            mah="20rem"
            fz={large ? 32 : 'sm'}
            ta={large ? 'center' : 'start'}
            style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
          >
            {secret}
          </Code>
        )}
        <Group justify="end" gap="xs">
          {secret && <CopyText text={secret} />}
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

export function CopyText({ text, label = 'Copy' }: { text: string; label?: string }): ReactNode {
  // A browser offers its clipboard only over HTTPS and on this computer.
  if (!isSecureContext) return null;
  return (
    <CopyButton value={text}>
      {({ copied, copy }) => (
        <Button variant="default" leftSection={copied ? <Check size={16} /> : <Copy size={16} />} onClick={copy}>
          {copied ? 'Copied' : label}
        </Button>
      )}
    </CopyButton>
  );
}

export function InviteOutcome({
  person,
  onClose,
}: {
  person: { name: string; invite: Invite };
  onClose: () => void;
}): ReactNode {
  const { channel, text, expiresAt } = person.invite;
  return (
    <HandOver
      title={channel ? `${person.name} is invited` : `Pass this on to ${person.name}`}
      secret={text}
      onClose={onClose}
    >
      {channel
        ? `The invite is queued to go by ${channel === 'sms' ? 'SMS' : 'mail'}. If it fails, Messages under Settings says why.`
        : 'Nothing was sent, because no mail or SMS that reaches them is set up. The invite is shown only now.'}{' '}
      It works until {useFormat().dateTime(expiresAt)}.
    </HandOver>
  );
}
