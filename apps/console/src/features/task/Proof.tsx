import type { OfficeTask } from '@field-agent/contract';
import type { Proof as ProofContent } from '@field-agent/domain';
import { Group, UnstyledButton } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useSettings } from '../../api/office.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Facts } from '../../ui/Facts.tsx';
import { useFormat } from '../../ui/format.ts';
import { UploadedImage } from '../../ui/UploadedImage.tsx';

type Picture = { uploadKey: string; alt: string };

export function Proof({ proof, task }: { proof: ProofContent; task?: OfficeTask }): ReactNode {
  const format = useFormat();
  const fields = [task, ...useSettings().taskTemplates].flatMap((each) => each?.requires?.fields ?? []);
  const labelOf = (key: string): string => fields.find((field) => field.key === key)?.label ?? key;
  const { cash, answers = {}, answerPhotos = {} } = proof;
  const [enlarged, enlarge] = useState<Picture>();
  const pictures: Picture[] = [
    ...proof.photoKeys.map((uploadKey, index) => ({ uploadKey, alt: `Photo ${index + 1}` })),
    ...Object.entries(answerPhotos).map(([key, uploadKey]) => ({ uploadKey, alt: labelOf(key) })),
    ...(proof.signatureKey ? [{ uploadKey: proof.signatureKey, alt: 'Signature' }] : []),
  ];
  return (
    <>
      <Facts
        facts={[
          ['Why it failed', proof.failureReason],
          ['Cash paid', cash && format.money(cash)],
          ['Why it differs', cash?.reason],
          ['Received by', proof.recipientName],
          ["Customer's PIN", task?.pinConfirmed && task.proof?.id === proof.id && 'Confirmed'],
          ...Object.entries(answers).map(([key, answer]): [string, string] => [labelOf(key), answer]),
          ["Agent's notes", proof.notes],
        ]}
      />
      <Group gap="xs">
        {pictures.map((picture, index) => (
          <UnstyledButton key={index} maw="100%" onClick={() => enlarge(picture)}>
            <UploadedImage
              {...picture}
              h={170}
              w="auto"
              maw="100%"
              fit="contain"
              radius="sm"
              bg="white"
              bd="1px solid var(--rule)"
            />
          </UnstyledButton>
        ))}
      </Group>
      {enlarged && (
        <Dialog title={enlarged.alt} size="auto" onClose={() => enlarge(undefined)}>
          <UploadedImage {...enlarged} mah="78dvh" fit="contain" bg="white" />
        </Dialog>
      )}
    </>
  );
}
