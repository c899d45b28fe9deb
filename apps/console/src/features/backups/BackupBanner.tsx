import { HOUR } from '@field-agent/domain';
import { Button, CloseButton } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { Link } from 'react-router';
import { useMe } from '../../api/office.ts';
import { useApi } from '../../api/queries.ts';
import { useFormat } from '../../ui/format.ts';
import { Resume } from './Resume.tsx';
import classes from './backups.module.css';

/** Above every page, while a restore has paused the server or no backup is recent. */
export function BackupBanner(): ReactNode {
  const format = useFormat();
  const isOwner = useMe().role === 'owner';
  const { data: status, refetch } = useApi('GET /office/backups', {}, ['backups']);
  const [isHidden, setHidden] = useSessionStorage({ key: 'field-agent-backup-warning-hidden', defaultValue: false });
  // A backup becomes overdue with no change that the socket could tell of.
  useEffect(() => {
    const timer = setInterval(() => void refetch(), HOUR);
    return () => clearInterval(timer);
  }, [refetch]);

  if (status?.restoredFrom) {
    return (
      <Banner
        text={`Restored from the backup of ${format.dateTime(status.restoredFrom)}. Offers and messages are paused.`}
      >
        {isOwner ? <Resume restoredFrom={status.restoredFrom} /> : 'The owner can resume them.'}
      </Banner>
    );
  }
  if (!status?.overdue || isHidden) return null;
  return (
    <Banner
      text={
        status.lastAt ? `There has been no backup since ${format.dateTime(status.lastAt)}.` : 'There is no backup yet.'
      }
    >
      {isOwner ? (
        <Button size="compact-sm" variant="default" component={Link} to="/settings/backups">
          See backups
        </Button>
      ) : (
        'Tell the owner.'
      )}
      <CloseButton
        ms="auto"
        c="inherit"
        variant="transparent"
        aria-label="Hide for now"
        onClick={() => setHidden(true)}
      />
    </Banner>
  );
}

function Banner({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <div role="alert" className={classes.banner}>
      <TriangleAlert size={20} />
      <strong>{text}</strong>
      {children}
    </div>
  );
}
