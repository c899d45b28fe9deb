import type { Webhook, WebhookDelivery } from '@field-agent/contract';
import { Anchor, Button, Code, Group, SegmentedControl, Table, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { ServiceCode } from '../../ui/ServiceCode.tsx';
import { type State, StateBadge } from '../messages/StateBadge.tsx';

const STATES: Record<WebhookDelivery['state'], State> = {
  delivered: { tone: 'good', label: 'Delivered' },
  pending: { tone: 'waiting', label: 'Waiting' },
  failed: { tone: 'bad', label: 'Failed' },
};

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'pending', label: STATES.pending.label },
  { value: 'failed', label: STATES.failed.label },
] as const;

/** `beside` shares a line with the log's filter. */
export function DeliveryLog({ webhook, beside }: { webhook: Webhook; beside: ReactNode }): ReactNode {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]['value']>('all');
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useApi(
    'GET /office/webhooks/{id}/deliveries',
    { params: { id: webhook.id }, query: { state: filter === 'all' ? undefined : filter, after: cursors.at(-1) } },
    [`deliveries:${webhook.id}`],
  );
  const next = query.data?.next;

  return (
    <>
      <Group justify="space-between" align="end">
        {beside}
        <SegmentedControl
          aria-label="Deliveries to show"
          size="xs"
          data={[...FILTERS]}
          value={filter}
          onChange={(value) => {
            setFilter(value);
            setCursors([]);
          }}
        />
      </Group>
      <Loaded query={query}>
        {({ deliveries }) =>
          deliveries.length > 0 ? (
            <Deliveries deliveries={deliveries} canResend={webhook.enabled} />
          ) : (
            <Text c="dimmed" py="sm">
              {filter === 'all' ? 'No deliveries yet. Send a test, or create a task.' : 'No such deliveries.'}
            </Text>
          )
        }
      </Loaded>
      <Group gap="xs" justify="end">
        {cursors.length > 0 && (
          <Button variant="default" size="xs" onClick={() => setCursors(cursors.slice(0, -1))}>
            Newer
          </Button>
        )}
        {next && (
          <Button variant="default" size="xs" onClick={() => setCursors([...cursors, next])}>
            Older
          </Button>
        )}
      </Group>
    </>
  );
}

function Deliveries({ deliveries, canResend }: { deliveries: WebhookDelivery[]; canResend: boolean }): ReactNode {
  const format = useFormat();
  const resend = useWrite('POST /office/webhook-deliveries/{id}/resend');
  const [shown, setShown] = useState<WebhookDelivery>();

  const rows = deliveries.map((delivery) => (
    <Table.Tr key={delivery.id}>
      <Table.Td>{format.when(delivery.createdAt)}</Table.Td>
      <Table.Td>
        <Anchor component="button" inherit onClick={() => setShown(delivery)}>
          {delivery.type}
        </Anchor>
      </Table.Td>
      <Table.Td>
        {delivery.serviceCode && <ServiceCode code={delivery.serviceCode} taskId={delivery.taskId} />}
      </Table.Td>
      <Table.Td>
        <StateBadge {...STATES[delivery.state]} />
      </Table.Td>
      <Table.Td>
        {delivery.answer}
        {delivery.retryAt && (
          <Text size="xs" c="dimmed">
            Next try: {format.when(delivery.retryAt)}
          </Text>
        )}
      </Table.Td>
      <Table.Td>{delivery.attempts}</Table.Td>
      <Table.Td ta="end">
        <Button
          variant="default"
          size="compact-xs"
          disabled={!canResend}
          onClick={() => resend.mutate({ params: { id: delivery.id } })}
        >
          Resend
        </Button>
      </Table.Td>
    </Table.Tr>
  ));

  return (
    <Table.ScrollContainer type="native" minWidth={640} maxHeight={460}>
      <Table stickyHeader>
        <Table.Thead>
          <Table.Tr>
            {['When', 'Event', 'Task', 'State', 'Answer', 'Tries'].map((title) => (
              <Table.Th key={title}>{title}</Table.Th>
            ))}
            <Table.Td />
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>{rows}</Table.Tbody>
      </Table>
      {shown && (
        <Dialog aside size="lg" title={shown.type} onClose={() => setShown(undefined)}>
          <Text size="sm" c="dimmed" mb="xs">
            webhook-id: {shown.id}
          </Text>
          <Code block tabIndex={0}>
            {JSON.stringify(JSON.parse(shown.body), null, 2)}
          </Code>
        </Dialog>
      )}
    </Table.ScrollContainer>
  );
}
