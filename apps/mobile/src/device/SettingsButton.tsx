import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { openSettings } from './links';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t('Open settings')} glyph={Settings} onPress={openSettings} />;
}
