import type { Agent } from '@field-agent/contract';
import { Table, Text, UnstyledButton } from '@mantine/core';
import { upperFirst, useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { useFormat } from '../../ui/format.ts';
import { UploadedImage } from '../../ui/UploadedImage.tsx';

export function vehicleOf({ vehicleType, vehicleColour, vehiclePlate }: Agent): string {
  return [upperFirst(vehicleType), vehicleColour, vehiclePlate].filter(Boolean).join(', ');
}

/** All that an agent has said about themselves. */
export function AgentFacts({ agent }: { agent: Agent }): ReactNode {
  const format = useFormat();
  const photoKey = agent.photoUrl?.split('/').at(-1);
  const answers = useSettings().signupTemplate.fields.map(({ key, label, type, required }) => {
    const answer = agent.templateAnswers[key];
    return { label, required, value: answer && type === 'photo' ? <Photo uploadKey={answer} label={label} /> : answer };
  });
  const facts: { label: string; value: ReactNode; required?: boolean }[] = [
    { label: 'Picture', value: photoKey && <Photo uploadKey={photoKey} label="Picture" /> },
    { label: 'Email', value: agent.email },
    { label: 'Mobile number', value: agent.phone },
    { label: 'Vehicle', value: vehicleOf(agent) },
    ...answers,
    ...(agent.shiftEndsAt ? [{ label: 'Shift ends', value: format.when(agent.shiftEndsAt) }] : []),
    { label: 'Joined', value: format.dateTime(agent.createdAt) },
  ];
  return (
    <Table layout="fixed" style={{ overflowWrap: 'anywhere' }}>
      <Table.Tbody>
        {facts.map(({ label, value, required }, index) => (
          <Table.Tr key={index}>
            <Table.Th scope="row" w="34%">
              {label}
            </Table.Th>
            <Table.Td>
              {value || (
                <Text span inherit c={required ? 'var(--mantine-color-error)' : 'dimmed'}>
                  {required ? 'Required, but missing' : 'Not given'}
                </Text>
              )}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function Photo({ uploadKey, label }: { uploadKey: string; label: string }): ReactNode {
  const [isLarge, { open, close }] = useDisclosure();
  return (
    <>
      <UnstyledButton display="block" aria-label={`Enlarge ${label}`} style={{ cursor: 'zoom-in' }} onClick={open}>
        <UploadedImage uploadKey={uploadKey} alt={label} h={130} w="auto" maw="100%" fit="contain" radius="sm" />
      </UnstyledButton>
      {isLarge && (
        <Dialog onClose={close} title={label} size="xl">
          <UploadedImage uploadKey={uploadKey} alt={label} mah="75vh" fit="contain" />
        </Dialog>
      )}
    </>
  );
}
