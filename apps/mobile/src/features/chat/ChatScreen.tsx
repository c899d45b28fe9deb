import { isUnread } from '@field-agent/sync';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useInForeground } from '../../device/foreground';
import { useIsReadOnly, usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { HeaderStatus, Screen } from '../../ui/Screen';
import { Interrupted } from '../../ui/Sheet';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';
import { NothingInHistory } from '../tasks/NothingInHistory';
import { UnsentCount } from '../unsent/UnsentCount';
import { CallDispatchButton } from './CallDispatchButton';
import { Composer } from './Composer';
import { MessageRow } from './MessageRow';
import { useHasChat } from './useChat';

const UNSENT_COUNT = <UnsentCount />;

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const { about = '' } = useLocalSearchParams<{ about?: string }>();
  const task = useView((view) => view.task(about));
  const messages = useView((view) => view.chat());
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const [chatEnabled, readOnly] = [useHasChat(), useIsReadOnly()];
  const [unreadAtFirst] = useState(() => new Set(messages.filter(isUnread).map(({ id }) => id)));

  const isWatched = [useInForeground(), useIsFocused(), !use(Interrupted)].every(Boolean);
  const unread = messages.filter(isUnread).length;
  useEffect(() => {
    if (isWatched && unread > 0) phone.markChatRead().catch(reportError);
  }, [isWatched, unread, phone]);

  return (
    <HeaderStatus value={UNSENT_COUNT}>
      <Screen
        title={t('Dispatch')}
        action={<CallDispatchButton />}
        scroll="own"
        footer={readOnly ? <LoginEndedBanner /> : chatEnabled && <Composer about={task} />}
      >
        {messages.length === 0 ? (
          <NothingInHistory glyph={MessagesSquare} text={t('No messages yet.')} />
        ) : (
          // Inverted, it opens at the newest message and stays there when the keyboard opens.
          <FlatList
            inverted
            tabIndex={0}
            data={newestFirst}
            keyExtractor={(message) => message.id}
            renderItem={({ item }) => <MessageRow message={item} isNew={unreadAtFirst.has(item.id)} />}
            style={styles.list}
          />
        )}
      </Screen>
    </HeaderStatus>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
