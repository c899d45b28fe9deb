import type { Merchant } from '@field-agent/contract';
import { Button, Table, Text, VisuallyHidden } from '@mantine/core';
import { Plus, Store } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useApi, useWrite } from '../../api/queries.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Empty } from '../../ui/Empty.tsx';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page, Section } from '../../ui/Page.tsx';
import { MerchantDialog, NEW_MERCHANT } from './MerchantDialog.tsx';
import { RememberedPins } from './RememberedPins.tsx';

export function PlacesPage(): ReactNode {
  const query = useApi('GET /office/merchants', {}, ['places']);
  const [editing, setEditing] = useState<Merchant>();
  const [removing, setRemoving] = useState<Merchant>();
  const remove = useWrite('DELETE /office/merchants/{id}', { onSuccess: () => setRemoving(undefined) });

  const rowOf = (merchant: Merchant): ReactNode[] => [
    <b key="name">{merchant.name}</b>,
    merchant.address,
    merchant.phone,
    merchant.lat === null ? 'No pin' : 'Pinned',
    <Text key="actions" component="div" ta="end">
      <Button size="compact-sm" variant="subtle" onClick={() => setEditing(merchant)}>
        Edit<VisuallyHidden> {merchant.name}</VisuallyHidden>
      </Button>
      <Button size="compact-sm" variant="subtle" onClick={() => setRemoving(merchant)}>
        Remove<VisuallyHidden> {merchant.name}</VisuallyHidden>
      </Button>
    </Text>,
  ];

  return (
    <Page title="Places" description="Where your agents pick up often, and the doors that have been pinned.">
      <Section
        title="Merchants"
        actions={
          <Button size="xs" leftSection={<Plus size={16} />} onClick={() => setEditing(NEW_MERCHANT)}>
            Add merchant
          </Button>
        }
      >
        <Loaded query={query}>
          {({ merchants }) =>
            merchants.length === 0 ? (
              <Empty icon={Store} title="No saved merchants">
                Add one, and its name, address, phone and pin fill a new task or an import in one click.
              </Empty>
            ) : (
              <Table
                data={{
                  head: ['Name', 'Address', 'Phone', 'Pin', <VisuallyHidden key="actions">Actions</VisuallyHidden>],
                  body: merchants.map(rowOf),
                }}
              />
            )
          }
        </Loaded>
      </Section>
      <RememberedPins />
      {editing && <MerchantDialog merchant={editing} onClose={() => setEditing(undefined)} />}
      {removing && (
        <ConfirmDialog
          danger
          title={`Remove ${removing.name}?`}
          confirmLabel="Remove merchant"
          pending={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id: removing.id } })}
          onClose={() => setRemoving(undefined)}
        >
          Existing tasks keep their pickup.
        </ConfirmDialog>
      )}
    </Page>
  );
}
