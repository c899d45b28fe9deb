import { Image, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { FormEventHandler, ReactNode } from 'react';
import classes from './sign-in.module.css';

type Props = { title: string; hint: string; onSubmit: FormEventHandler<HTMLFormElement>; children: ReactNode };

export function Entrance({ title, hint, onSubmit, children }: Props): ReactNode {
  useDocumentTitle(title);
  return (
    <div className={classes.entrance}>
      <header className={classes.sign}>
        <Image src={`${import.meta.env.BASE_URL}icon.svg`} alt="" w="2em" flex="none" />
        Field Agent Delivery
      </header>
      <main className={classes.form}>
        <form onSubmit={onSubmit}>
          <Stack>
            <div>
              <Title size="h2">{title}</Title>
              <Text c="dimmed">{hint}</Text>
            </div>
            {children}
          </Stack>
        </form>
      </main>
    </div>
  );
}
