import type { AuditEntry } from '@field-agent/contract';
import { Anchor, Button, Table, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useSearchParams } from 'react-router';
import { call } from '../../api/client.ts';
import { Empty } from '../../ui/Empty.tsx';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';

export function AuditPage(): ReactNode {
  const format = useFormat();
  const [params] = useSearchParams();
  const filter = { actorId: params.get('actorId') ?? undefined, subjectId: params.get('subjectId') ?? undefined };
  const log = useInfiniteQuery({
    queryKey: ['GET /office/audit', filter],
    queryFn: ({ pageParam }) => call('GET /office/audit', { query: { ...filter, after: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    staleTime: 0,
  });

  const rowOf = (entry: AuditEntry): ReactNode[] => [
    <Text key="at" inherit style={{ whiteSpace: 'nowrap' }}>
      {format.when(entry.at)}
    </Text>,
    <Anchor key="who" component={Link} to={`?actorId=${entry.actorId}`} inherit display="block" miw="7rem">
      {entry.actorName}
    </Anchor>,
    <div key="what">
      <b>{entry.summary}</b>
      {!entry.finished && ' (not finished: it may be done only in part, or not at all)'}
      <Text size="xs" c="dimmed" maw="32rem" lineClamp={2} title={entry.fields.map(inWords).join(', ')}>
        {entry.fields.map(inWords).join(', ')}
      </Text>
    </div>,
    <Subject key="subject" entry={entry} />,
  ];

  return (
    <Page
      title="Audit log"
      description="Every change made through the console or the API. It names the fields, but keeps no customer's details."
      actions={
        params.size > 0 && (
          <Button component={Link} to="." variant="default">
            Show all changes
          </Button>
        )
      }
    >
      <Loaded query={log}>
        {(entries) =>
          entries.length === 0 ? (
            <Empty icon={ScrollText} title="No changes yet">
              What the office changes from now on is listed here.
            </Empty>
          ) : (
            <Table.ScrollContainer minWidth={600} type="native">
              <Table data={{ head: ['When', 'Who', 'What', 'To'], body: entries.map(rowOf) }} />
            </Table.ScrollContainer>
          )
        }
      </Loaded>
      {log.hasNextPage && (
        <Button variant="default" mx="auto" loading={log.isFetchingNextPage} onClick={() => void log.fetchNextPage()}>
          Show older
        </Button>
      )}
    </Page>
  );
}

function Subject({ entry: { action, subjectId, subjectName } }: { entry: AuditEntry }): ReactNode {
  const page = /\/office\/(agents|tasks)\b/.exec(action)?.[1];
  if (!page || !subjectName) return subjectName;
  return (
    <Anchor component={Link} to={`/${page}/${subjectId}`} inherit>
      {subjectName}
    </Anchor>
  );
}

/** "offerSeconds: 45" reads "offer seconds: 45". */
function inWords(field: string): string {
  return field.replace(/^\w+/, (name) => name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`));
}
