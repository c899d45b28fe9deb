import { isUnread } from '@field-agent/sync';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

const LONGEST_PREVIEW = 120;

/** The latest unread message, for a screen whose header has no chat button. */
export function UnreadBanner(): ReactNode {
  const { t } = useTranslation();
  const whole = useView((view) => view.chat().filter(isUnread).at(-1)?.text);
  if (!whole) return null;
  const letters = Array.from(whole);
  const text = letters.length > LONGEST_PREVIEW ? `${letters.slice(0, LONGEST_PREVIEW).join('')}…` : whole;
  return (
    <Banner tone="info" text={t('Dispatch says: {{text}}', { text })}>
      <Button label={t('Open the chat')} glyph={MessagesSquare} onPress={() => router.navigate('/chat')} />
    </Banner>
  );
}
