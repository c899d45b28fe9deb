import { Button, List, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { useFormat } from '../../ui/format.ts';

export function Resume({ restoredFrom }: { restoredFrom: string }): ReactNode {
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const resume = useWrite('POST /office/resume', { onSuccess: () => setAsking(false) });
  return (
    <>
      <Button size="compact-sm" variant="default" onClick={() => setAsking(true)}>
        Resume
      </Button>
      {asking && (
        <ConfirmDialog
          title="Resume offers and messages?"
          confirmLabel="Resume"
          pending={resume.isPending}
          onConfirm={() => resume.mutate({})}
          onClose={() => setAsking(false)}
        >
          <Text>
            Phones send their work again by themselves. What the office did after {format.dateTime(restoredFrom)} is
            gone, so first:
          </Text>
          <List spacing="xs">
            <List.Item>Ask agents to open the app, and to log in if it asks.</List.Item>
            <List.Item>Cancel waiting tasks that were delivered or cancelled since.</List.Item>
            <List.Item>Invite or approve again the agents who joined since.</List.Item>
            <List.Item>Repeat any deactivation, key revocation, password change or erasure.</List.Item>
            <List.Item>Make sure that the old server is off.</List.Item>
          </List>
        </ConfirmDialog>
      )}
    </>
  );
}
