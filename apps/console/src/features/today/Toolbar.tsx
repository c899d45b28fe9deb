import type { BoardAgent } from '@field-agent/contract';
import { addDays, TEXT_LIMITS } from '@field-agent/domain';
import { ActionIcon, Button, CloseButton, Group, Select, Stack, TextInput, Title } from '@mantine/core';
import { useDebouncedCallback, useDisclosure } from '@mantine/hooks';
import { ChevronLeft, ChevronRight, Search } from 'lucide-react';
import { memo, type ReactNode, useMemo, useRef, useState } from 'react';
import { useSettings } from '../../api/office.ts';
import { useFormat } from '../../ui/format.ts';
import { usePageTitle } from '../../ui/Page.tsx';
import { useMerchants } from '../places/useMerchants.ts';
import { NewTaskDialog } from '../task/form/NewTaskDialog.tsx';
import { TeamSelect } from '../teams/TeamSelect.tsx';
import type { Filters, SetFilters } from './useFilters.ts';
import { useShortcuts } from './useShortcuts.ts';

type Props = Omit<Filters, 'show' | 'task'> & {
  today: string;
  needsPerson: number;
  agents: Map<string, BoardAgent>;
  setFilters: SetFilters;
};

export const Toolbar = memo(function Toolbar({
  today,
  day,
  q,
  agent,
  template,
  team,
  needsPerson,
  agents,
  setFilters,
}: Props): ReactNode {
  const format = useFormat();
  const { taskTemplates } = useSettings();
  const merchants = useMerchants();
  const [isCreating, creation] = useDisclosure();
  const title = q ? 'Search' : day ? format.day(day) : 'Today';
  usePageTitle(needsPerson > 0 ? `(${needsPerson.toLocaleString()}) ${title}` : title);
  useShortcuts({ n: creation.open });
  const agentChoices = useMemo(
    () =>
      [...agents.values()]
        .filter(({ state }) => state === 'approved' || state === 'deactivated')
        .map(({ id, name }) => ({ value: id, label: name })),
    [agents],
  );

  return (
    <Stack gap="xs" p="md" pb="sm">
      <Group gap="xs">
        <Title size="h2" pt={4} me="auto">
          {title}
        </Title>
        {!q && (
          <DayPicker
            day={day ?? today}
            today={today}
            onChange={(date) => setFilters({ day: date === today ? undefined : date })}
          />
        )}
        <Button px="sm" aria-keyshortcuts="n" onClick={creation.open}>
          New task
        </Button>
      </Group>
      <Group gap="xs">
        <SearchField q={q ?? ''} onChange={(text) => setFilters({ q: text })} />
        <Select
          aria-label="Only one agent"
          placeholder="Any agent"
          flex="1 1 8rem"
          searchable
          clearable
          allowDeselect
          limit={30}
          nothingFoundMessage="No agent matches"
          data={agentChoices}
          value={agent ?? null}
          onChange={(id) => setFilters({ agent: id ?? undefined })}
        />
        <TeamSelect
          aria-label="Only one team"
          flex="1 1 8rem"
          value={team ?? null}
          onChange={(id) => setFilters({ team: id ?? undefined })}
        />
        {taskTemplates.length > 0 && (
          <Select
            aria-label="Only one template"
            placeholder="Any template"
            flex="1 1 8rem"
            clearable
            allowDeselect
            data={taskTemplates.map(({ id, name }) => ({ value: id, label: name }))}
            value={template ?? null}
            onChange={(id) => setFilters({ template: id ?? undefined })}
          />
        )}
      </Group>
      {isCreating && (
        <NewTaskDialog
          merchants={merchants}
          onCreated={({ id }) => setFilters({ task: id })}
          onClose={creation.close}
        />
      )}
    </Stack>
  );
});

function DayPicker({
  day,
  today,
  onChange,
}: {
  day: string;
  today: string;
  onChange: (day: string) => void;
}): ReactNode {
  return (
    <Group gap={4} wrap="nowrap">
      {day !== today && (
        <Button variant="subtle" px="xs" onClick={() => onChange(today)}>
          Today
        </Button>
      )}
      <ActionIcon
        visibleFrom="xs"
        variant="default"
        size="input-sm"
        aria-label="Day before"
        onClick={() => onChange(addDays(day, -1))}
      >
        <ChevronLeft size={18} />
      </ActionIcon>
      <TextInput
        type="date"
        aria-label="Day shown"
        max="2999-12-31"
        w="8.5rem"
        value={day}
        onChange={({ currentTarget }) => currentTarget.value && onChange(currentTarget.value)}
      />
      <ActionIcon
        visibleFrom="xs"
        variant="default"
        size="input-sm"
        aria-label="Day after"
        onClick={() => onChange(addDays(day, 1))}
      >
        <ChevronRight size={18} />
      </ActionIcon>
    </Group>
  );
}

function SearchField({ q, onChange }: { q: string; onChange: (q: string) => void }): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  // What is typed leads the URL for a moment.
  const [typed, setTyped] = useState<string>();
  function search(text: string): void {
    onChange(text);
    setTyped(undefined);
  }
  const searchSoon = useDebouncedCallback(search, 250);
  useShortcuts({ '/': () => input.current?.select(), 'shift+/': () => input.current?.select() });
  return (
    <TextInput
      ref={input}
      role="searchbox"
      aria-label="Search tasks"
      aria-keyshortcuts="/"
      placeholder="Service ID, name, address or phone, on any day"
      flex="3 1 16rem"
      maxLength={TEXT_LIMITS.line}
      leftSection={<Search size={16} />}
      rightSection={q && <CloseButton aria-label="Clear the search" onClick={() => search('')} />}
      value={typed ?? q}
      onChange={({ currentTarget }) => {
        setTyped(currentTarget.value);
        searchSoon(currentTarget.value.trimStart());
      }}
    />
  );
}
