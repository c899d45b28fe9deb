import type { Proof as ProofContent } from '@field-agent/domain';
import { Group, Modal, UnstyledButton } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Facts } from '../../ui/Facts.tsx';
import { UploadedImage } from '../../ui/UploadedImage.tsx';

type Picture = { uploadKey: string; alt: string };

export function Proof({ proof }: { proof: ProofContent }): ReactNode {
  const [enlarged, enlarge] = useState<Picture>();
  const pictures: Picture[] = [
    ...proof.photoKeys.map((uploadKey, index) => ({ uploadKey, alt: `Photo ${index + 1}` })),
    ...(proof.signatureKey ? [{ uploadKey: proof.signatureKey, alt: 'Signature' }] : []),
  ];
  return (
    <>
      <Facts facts={{ 'Why it failed': proof.failureReason, "Agent's notes": proof.notes }} />
      <Group gap="xs">
        {pictures.map((picture) => (
          <UnstyledButton key={picture.alt} maw="100%" onClick={() => enlarge(picture)}>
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
      <Modal opened={enlarged !== undefined} title={enlarged?.alt} size="auto" onClose={() => enlarge(undefined)}>
        {enlarged && <UploadedImage {...enlarged} mah="78dvh" fit="contain" bg="white" />}
      </Modal>
    </>
  );
}
