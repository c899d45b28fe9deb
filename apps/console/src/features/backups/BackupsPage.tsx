import type { Backup, BackupStatus } from '@field-agent/contract';
import { Alert, Code, Table, Text } from '@mantine/core';
import { DatabaseBackup, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApi } from '../../api/queries.ts';
import { Empty } from '../../ui/Empty.tsx';
import { Facts } from '../../ui/Facts.tsx';
import { counted, useFormat } from '../../ui/format.ts';
import { Loaded } from '../../ui/Loaded.tsx';
import { Page, Section } from '../../ui/Page.tsx';

const WRAPS = { overflowWrap: 'anywhere' } as const;

export function BackupsPage(): ReactNode {
  const query = useApi('GET /office/backups', {}, ['backups']);
  return (
    <Page title="Backups" description="A backup is one archive with the database and every photo and signature.">
      <Loaded query={query}>
        {(status) => (
          <>
            <Nightly status={status} />
            <History backups={status.backups} />
          </>
        )}
      </Loaded>
      <Section title="On the server">
        <Facts
          facts={{
            'Back up now': <Code>field-agent backup</Code>,
            'Check one': <Code>field-agent restore --check ARCHIVE</Code>,
            'Restore one': <Code>field-agent restore ARCHIVE</Code>,
          }}
        />
      </Section>
    </Page>
  );
}

function Nightly({ status: { place, nightsKept, sharesDiskWithData } }: { status: BackupStatus }): ReactNode {
  const { timeZone } = useFormat();
  return (
    <Section title="Every night">
      {nightsKept === 0 ? (
        <Alert color="yellow" icon={<TriangleAlert />} title="Nightly backups are off">
          Remove <Code>BACKUP_NIGHTS=0</Code> from <Code>.env</Code> and start the server again.
        </Alert>
      ) : (
        <Facts
          facts={{
            At: `03:00, ${timeZone} time`,
            To: <Code style={WRAPS}>{place}</Code>,
            Kept: counted(nightsKept, 'night'),
          }}
        />
      )}
      {sharesDiskWithData && (
        <Alert color="yellow" icon={<TriangleAlert />} title="Backups are on the same disk as the data">
          If that disk fails, both are lost. Set <Code>BACKUP_TO</Code> in <Code>.env</Code> to a folder on another
          disk, or to a bucket, and start the server again.
        </Alert>
      )}
    </Section>
  );
}

function History({ backups }: { backups: Backup[] }): ReactNode {
  const format = useFormat();
  const rowOf = ({ at, place, name, bytes, lostFiles, failure }: Backup): ReactNode[] => [
    format.when(at),
    failure ? '' : `${(Math.ceil(bytes / 1e5) / 10).toLocaleString()} MB`,
    <div key="archive" style={{ ...WRAPS, whiteSpace: 'normal' }}>
      {!failure && `${place}/${name}`}
      <Text inherit c="var(--mantine-color-error)">
        {failure && `Failed: ${failure}. It is tried again every hour.`}
        {lostFiles > 0 && `Without ${counted(lostFiles, 'file')} that the storage has lost.`}
      </Text>
    </div>,
  ];
  return (
    <Section title="Latest backups">
      {backups.length === 0 ? (
        <Empty icon={DatabaseBackup} title="No backup yet">
          Wait for the night, or make one now with the command below.
        </Empty>
      ) : (
        <Table
          style={{ whiteSpace: 'nowrap' }}
          data={{ head: ['When', 'Size', 'Archive'], body: backups.map(rowOf) }}
        />
      )}
    </Section>
  );
}
