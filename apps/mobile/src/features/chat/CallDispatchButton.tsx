import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '../../device/links';
import { useView } from '../../phone/context';
import { IconButton } from '../../ui/Button';

export function CallDispatchButton(): ReactNode {
  const { t } = useTranslation();
  const number = useView((view) => view.business()?.support.phone ?? '');
  return number !== '' && <IconButton label={t('Call dispatch')} glyph={Headset} onPress={() => dial(number)} />;
}
