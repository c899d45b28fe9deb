import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Empty } from '../../ui/Empty';
import type { Glyph } from '../../ui/Icon';

/** Says that there are no current tasks only once that is known. */
export function NoneOnceSynced({ glyph, text }: { glyph: Glyph; text: string }): ReactNode {
  const { t } = useTranslation();
  const synced = useView((view) => view.hasSynced());
  const reachable = useView((view) => view.isReachable());
  if (synced) return <Empty glyph={glyph} text={text} />;
  return reachable ? (
    <Empty text={t('Loading your tasks…')} />
  ) : (
    <Empty glyph={CloudOff} text={t('Your tasks will load once the office can be reached.')} />
  );
}
