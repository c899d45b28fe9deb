import type { Task } from '@field-agent/contract';
import { CHAT_LIMITS } from '@field-agent/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { createReading, useReading } from '../../device/reading';
import { usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { StepButton } from '../../ui/StepButton';
import { TextField } from '../../ui/TextField';
import { SPACE, TARGET, useIsCramped } from '../../ui/theme';

/** Outlives the screen, so that a look at a task loses nothing that was typed. */
const unfinished = createReading({ loginId: '', text: '' });

export function Composer({ about }: { about: Task | undefined }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const loginId = useView((view) => view.login()?.id ?? '');
  const typed = useReading(unfinished);
  const text = typed.loginId === loginId ? typed.text : '';
  // The keyboard needs the replies' room.
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    // Android's Back closes the keyboard, but leaves the field its focus.
    const listener = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => listener.remove();
  }, []);

  function sendTyped(): void {
    unfinished.set({ loginId, text: '' });
    phone.writeToDispatch(text, about).catch((error: unknown) => {
      unfinished.set({ loginId, text });
      reportError(error);
    });
  }

  return (
    <>
      {!isTyping && (
        <Replies>
          {[t('OK'), t('On my way'), t('No'), t('Running late'), t('Call me')].map((reply) => (
            <StepButton
              key={reply}
              kind="plain"
              label={reply}
              style={styles.reply}
              onPress={() => void phone.writeToDispatch(reply, about).catch(reportError)}
            />
          ))}
        </Replies>
      )}
      <Row style={styles.line}>
        <View style={styles.field}>
          <TextField
            label={about ? t('Message about {{code}}', { code: about.serviceCode }) : t('Your message')}
            maxLength={CHAT_LIMITS.textLength}
            enterKeyHint="send"
            value={text}
            onChangeText={(changed) => unfinished.set({ loginId, text: changed })}
            onFocus={() => setIsTyping(true)}
            onBlur={() => setIsTyping(false)}
            onSubmitEditing={sendTyped}
          />
        </View>
        <Button kind="main" label={t('Send')} style={styles.send} onPress={sendTyped} />
      </Row>
    </>
  );
}

/** In large text, rows of them would leave no room for the thread. */
function Replies({ children }: { children: ReactNode }): ReactNode {
  return useIsCramped() ? (
    <ScrollView horizontal contentContainerStyle={styles.replies}>
      {children}
    </ScrollView>
  ) : (
    <Row wrap>{children}</Row>
  );
}

const styles = StyleSheet.create({
  replies: { gap: SPACE.s },
  reply: { flexGrow: 1 },
  line: { alignItems: 'flex-end' },
  field: { flex: 1 },
  send: { minHeight: TARGET.other },
});
