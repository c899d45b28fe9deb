import type { ChatMessage } from '@field-agent/contract';
import { CHAT_LIMITS } from '@field-agent/domain';
import { Anchor, Button, Group, Select, Stack, Text, TextInput, Title } from '@mantine/core';
import { randomId, useDocumentVisibility, useSessionStorage } from '@mantine/hooks';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { Link } from 'react-router';
import { useBoardAgents, useBoardTasks } from '../../api/board.ts';
import { call } from '../../api/client.ts';
import { useWrite } from '../../api/queries.ts';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { ServiceCode } from '../../ui/ServiceCode.tsx';
import classes from './chat.module.css';

type Props = { agentId: string; firstAbout: string | null };

export function ThreadView({ agentId, firstAbout }: Props): ReactNode {
  const name = useBoardAgents().get(agentId)?.name ?? 'Agent';
  const query = useInfiniteQuery({
    queryKey: ['chat', agentId],
    queryFn: ({ pageParam }) =>
      call('GET /office/agents/{id}/chat', { params: { id: agentId }, query: { after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    meta: { topics: [`chat:${agentId}`] },
  });
  const messages = query.data?.pages.flatMap((page) => page.messages).reverse() ?? [];
  useMarkRead(agentId, messages);

  return (
    <Stack gap="xs" mih={0}>
      <Title order={2} size="h4">
        <Anchor component={Link} to={`/agents/${agentId}`} inherit>
          {name}
        </Anchor>
      </Title>
      <div role="log" aria-label={`Chat with ${name}`} tabIndex={0} className={classes.messages}>
        <Loaded query={query}>
          {() => (
            <Stack gap="xs">
              {query.hasNextPage && (
                <Button variant="subtle" loading={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
                  Show earlier
                </Button>
              )}
              {messages.length === 0 && <Text c="dimmed">No messages yet.</Text>}
              {messages.map((message) => (
                <Message key={message.id} message={message} />
              ))}
            </Stack>
          )}
        </Loaded>
      </div>
      <Composer agentId={agentId} firstAbout={firstAbout} />
    </Stack>
  );
}

function useMarkRead(agentId: string, messages: ChatMessage[]): void {
  const isWatched = useDocumentVisibility() === 'visible';
  const { mutate } = useWrite('POST /office/agents/{id}/chat/read');
  const unread = messages.filter(({ by, readAt }) => by === 'agent' && readAt === null);
  const json = JSON.stringify(unread.slice(-CHAT_LIMITS.readAtOnce).map(({ id }) => id));
  useEffect(() => {
    const ids = JSON.parse(json) as string[];
    if (isWatched && ids.length > 0) mutate({ params: { id: agentId }, body: { ids } });
  }, [isWatched, json, agentId, mutate]);
}

function Message({
  message: { by, byName, text, taskId, serviceCode, announcement, at, readAt },
}: {
  message: ChatMessage;
}): ReactNode {
  const format = useFormat();
  const remarks = [
    announcement && 'Announcement',
    byName,
    format.when(at),
    by === 'office' && (readAt ? 'seen' : 'not seen yet'),
  ];
  return (
    <div className={classes.message} data-by={by}>
      {serviceCode && <ServiceCode code={serviceCode} taskId={taskId} />}
      <Text dir="auto">{text || <i>Erased with its customer</i>}</Text>
      <Text size="xs" c="dimmed">
        {remarks.filter(Boolean).join(', ')}
      </Text>
    </div>
  );
}

function Composer({ agentId, firstAbout }: Props): ReactNode {
  const [text, setText] = useSessionStorage({ key: `chat-${agentId}`, defaultValue: '' });
  const [taskId, setTaskId] = useState(firstAbout);
  // So that pressing Send again after a lost reply does not ring twice.
  const [actionId, setActionId] = useState(() => randomId(''));
  const tasks = useBoardTasks({}).data?.tasks.filter((task) => task.agentId === agentId) ?? [];
  const send = useWrite('POST /office/agents/{id}/chat', { onSuccess: () => type('') });

  function type(changed: string): void {
    setText(changed);
    setActionId(randomId(''));
  }

  return (
    <form
      autoComplete="off"
      onSubmit={(event) => {
        event.preventDefault();
        if (text.trim()) send.mutate({ params: { id: agentId }, body: { text, taskId, actionId } });
      }}
    >
      <Group gap="xs">
        <Select
          aria-label="About a task"
          placeholder="About a task"
          w="11rem"
          clearable
          nothingFoundMessage="They have no task today"
          data={tasks.map(({ id, serviceCode, customerName }) => ({
            value: id,
            label: `${serviceCode} ${customerName}`,
          }))}
          value={taskId}
          onChange={setTaskId}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          flex="1 1 12rem"
          readOnly={send.isPending}
          maxLength={CHAT_LIMITS.textLength}
          value={text}
          onChange={({ currentTarget }) => type(currentTarget.value)}
        />
        <Button type="submit" loading={send.isPending}>
          Send
        </Button>
      </Group>
    </form>
  );
}
