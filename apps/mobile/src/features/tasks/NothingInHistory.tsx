import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Empty } from '../../ui/Empty';
import type { Glyph } from '../../ui/Icon';

/** Says that there is nothing only once that is known. */
export function NothingInHistory({ glyph, text }: { glyph: Glyph; text: string }): ReactNode {
  const { t } = useTranslation();
  const loaded = useView((view) => view.hasHistory());
  const synced = useView((view) => view.hasSynced());
  const reachable = useView((view) => view.isReachable());
  if (loaded && synced) return <Empty glyph={glyph} text={text} />;
  return synced || reachable ? (
    <Empty text={t('Loading your history…')} />
  ) : (
    <Empty glyph={glyph} text={t('Your history will load once the office can be reached.')} />
  );
}
