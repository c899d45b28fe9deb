import { Button, NavLink, Stack, Text } from '@mantine/core';
import { Megaphone, MessagesSquare } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useSearchParams } from 'react-router';
import { useApi } from '../../api/queries.ts';
import { Empty } from '../../ui/Empty.tsx';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import { AgentSelect } from '../task/form/AgentSelect.tsx';
import { AnnounceDialog } from './AnnounceDialog.tsx';
import { ThreadView } from './ThreadView.tsx';
import { Unread } from './UnreadBadge.tsx';
import classes from './chat.module.css';

export function ChatPage(): ReactNode {
  const format = useFormat();
  const [search, setSearch] = useSearchParams();
  const agentId = search.get('agent');
  const query = useApi('GET /office/chat', {}, ['chat']);
  const [isAnnouncing, setAnnouncing] = useState(false);
  const announce = (
    <Button variant="default" leftSection={<Megaphone size={16} />} onClick={() => setAnnouncing(true)}>
      Announce
    </Button>
  );
  return (
    <Page title="Chat" actions={announce}>
      <div className={classes.chat}>
        <Stack gap="xs" mih={0}>
          <AgentSelect
            key={agentId}
            label={undefined}
            aria-label="Write to an agent"
            placeholder="Write to an agent"
            onDemand={false}
            value={null}
            onChange={(agent) => agent && setSearch({ agent })}
          />
          <nav aria-label="Threads" className={classes.threads}>
            <Loaded query={query}>
              {({ threads }) =>
                threads.map(({ agentId: agent, agentName, unread, last }) => (
                  <NavLink
                    key={agent}
                    component="button"
                    active={agent === agentId}
                    label={<b>{agentName}</b>}
                    description={
                      <Text span inherit display="block" truncate>
                        {format.when(last.at)}, {last.text}
                      </Text>
                    }
                    rightSection={<Unread count={unread} />}
                    onClick={() => setSearch({ agent })}
                  />
                ))
              }
            </Loaded>
          </nav>
        </Stack>
        {agentId ? (
          <ThreadView key={agentId} agentId={agentId} firstAbout={search.get('task')} />
        ) : (
          <Empty icon={MessagesSquare} title="Choose an agent">
            Your message rings on their phone, and is read aloud if they have speech on.
          </Empty>
        )}
      </div>
      {isAnnouncing && <AnnounceDialog onClose={() => setAnnouncing(false)} />}
    </Page>
  );
}
