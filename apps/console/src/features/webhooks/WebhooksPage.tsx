import { Button } from '@mantine/core';
import { Plus, Webhook } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useApi } from '../../api/queries.ts';
import { Empty } from '../../ui/Empty.tsx';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page } from '../../ui/Page.tsx';
import { AddressDialog } from './AddressDialog.tsx';
import { WebhookSection } from './WebhookSection.tsx';

export function WebhooksPage(): ReactNode {
  const query = useApi('GET /office/webhooks', {}, ['webhooks']);
  const [adding, setAdding] = useState(false);
  return (
    <Page
      title="Webhooks"
      description="Each task event is posted to your other systems, and retried for three days."
      actions={
        <Button leftSection={<Plus size={16} />} onClick={() => setAdding(true)}>
          Add a webhook
        </Button>
      }
    >
      <Loaded query={query}>
        {({ webhooks }) =>
          webhooks.length === 0 ? (
            <Empty icon={Webhook} title="No webhooks yet">
              Add one to tell your shop or your books when a task is accepted, delivered or fails.
            </Empty>
          ) : (
            webhooks.map((webhook) => <WebhookSection key={webhook.id} webhook={webhook} />)
          )
        }
      </Loaded>
      {adding && <AddressDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
