import { isStuck } from '@field-agent/sync';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { HeaderCount } from '../shell/HeaderCount';

/** Keeps its place when all is sent, so that nothing moves under a thumb while a step goes out. */
export function UnsentCount(): ReactNode {
  const { t } = useTranslation();
  // A step shows first, and its count follows.
  const number = useDeferredValue(useView((view) => view.unsent().length));
  const stuck = useView((view) => view.unsent().some(isStuck));
  const reachable = useView((view) => view.isReachable());
  const tone = stuck ? 'danger' : 'warning';
  const online = number > 0 ? CloudUpload : CloudCheck;
  return (
    <HeaderCount
      label={t('Unsent work: {{number}}', { number })}
      glyph={stuck ? CloudAlert : reachable ? online : CloudOff}
      tone={tone}
      number={number}
      onPress={() => router.navigate('/unsent')}
    />
  );
}
