import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useSettings } from '../api/office.ts';
import classes from './ui.module.css';

type Props = { title: string; description?: ReactNode; actions?: ReactNode; children: ReactNode };

export function usePageTitle(title: string): void {
  useDocumentTitle([title, useSettings().name].filter(Boolean).join(' – '));
}

export function Page({ title, description, actions, wide, children }: Props & { wide?: boolean }): ReactNode {
  usePageTitle(title);
  return (
    <Stack className={classes.page} data-wide={wide || undefined} gap="lg">
      <Group justify="space-between" align="start">
        <div>
          <Title size="h2">{title}</Title>
          {description && (
            <Text component="div" c="dimmed" maw="44rem">
              {description}
            </Text>
          )}
        </div>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}

/** A ruled part of a page, which is a landmark named by its title. */
export function Section({ title, description, actions, children }: Props): ReactNode {
  return (
    <Stack component="section" aria-label={title} gap="sm">
      <Group className={classes.sectionHead} justify="space-between" align="end">
        <Title order={2} size="h4">
          {title}
        </Title>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {description && (
        <Text size="sm" c="dimmed" maw="44rem">
          {description}
        </Text>
      )}
      {children}
    </Stack>
  );
}
