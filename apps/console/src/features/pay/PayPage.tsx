import type { AgentEarnings } from '@field-agent/contract';
import { addDays } from '@field-agent/domain';
import { Button, TextInput } from '@mantine/core';
import { Wallet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useSearchParams } from 'react-router';
import { useMe } from '../../api/office.ts';
import { useApi } from '../../api/queries.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Empty } from '../../ui/Empty.tsx';
import { useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page, Section } from '../../ui/Page.tsx';
import { CashHeld } from '../cash/CashHeld.tsx';
import { AdjustmentDialog } from './AdjustmentDialog.tsx';
import { EarningsTable } from './EarningsTable.tsx';
import { PaydayDialog } from './PaydayDialog.tsx';
import { PayLines } from './PayLines.tsx';
import { Statements } from './Statements.tsx';

export function PayPage(): ReactNode {
  const isOwner = useMe().role === 'owner';
  const [dialog, setDialog] = useState<'adjustment' | 'payday'>();
  const closeDialog = (): void => setDialog(undefined);
  const actions = (
    <>
      <Button variant="default" onClick={() => setDialog('adjustment')}>
        Adjust pay
      </Button>
      {isOwner && <Button onClick={() => setDialog('payday')}>Payday</Button>}
    </>
  );
  return (
    <Page title="Pay" description="The same figures that agents see on their phones." actions={actions}>
      <Earnings />
      <CashHeld />
      {isOwner && <Statements />}
      {dialog === 'adjustment' && <AdjustmentDialog onClose={closeDialog} />}
      {dialog === 'payday' && <PaydayDialog onClose={closeDialog} />}
    </Page>
  );
}

function Earnings(): ReactNode {
  const today = useFormat().today();
  const [search, setSearch] = useSearchParams();
  const days = { from: search.get('from') || addDays(today, -6), to: search.get('to') || today };
  const query = useApi('GET /office/earnings', { query: days }, ['pay']);
  const [opened, open] = useState<AgentEarnings>();

  const dayField = (end: keyof typeof days, label: string): ReactNode => (
    <TextInput
      type="date"
      aria-label={label}
      defaultValue={days[end]}
      onChange={({ currentTarget }) => setSearch({ ...days, [end]: currentTarget.value }, { replace: true })}
    />
  );
  const period = (
    <>
      {dayField('from', 'First day')} to {dayField('to', 'Last day')}
    </>
  );
  return (
    <Section title="Earnings" actions={period}>
      <Loaded query={query}>
        {({ agents }) =>
          agents.length > 0 ? (
            <EarningsTable agents={agents} onOpen={open} />
          ) : (
            <Empty icon={Wallet} title="No earnings on these days">
              A fee shows here as soon as its task succeeds.
            </Empty>
          )
        }
      </Loaded>
      {opened && (
        <Dialog aside title={opened.agentName} onClose={() => open(undefined)}>
          <PayLines agentId={opened.agentId} days={days} />
        </Dialog>
      )}
    </Section>
  );
}
