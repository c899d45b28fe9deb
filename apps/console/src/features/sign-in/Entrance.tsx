import { Container, Image, Stack, Title } from '@mantine/core';
import type { FormEventHandler, ReactNode } from 'react';

export function Entrance({
  title,
  onSubmit,
  children,
}: {
  title: string;
  onSubmit: FormEventHandler<HTMLFormElement>;
  children: ReactNode;
}): ReactNode {
  return (
    <Container component="main" size={460} py={56}>
      <form onSubmit={onSubmit}>
        <Stack>
          <Image src={`${import.meta.env.BASE_URL}icon.svg`} alt="" w={56} />
          <Title order={1} size="h2">
            {title}
          </Title>
          {children}
        </Stack>
      </form>
    </Container>
  );
}
