import { isUnread } from '@field-agent/sync';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { HeaderCount } from '../shell/HeaderCount';

export function ChatButton(): ReactNode {
  const { t } = useTranslation();
  const number = useView((view) => view.chat().filter(isUnread).length);
  return (
    <HeaderCount
      label={t('Chat with dispatch. Unread: {{number}}', { number })}
      glyph={MessagesSquare}
      tone="info"
      number={number}
      onPress={() => router.navigate('/chat')}
    />
  );
}
