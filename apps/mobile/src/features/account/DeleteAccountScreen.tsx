import { type ReactNode, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhone, useView } from '../../phone/context';
import { explainFailure, reportError, showDone } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const hasUnsent = useView((view) => view.unsent().length > 0);
  const [asking, setAsking] = useState(false);
  const [deleting, startDeleting] = useTransition();
  const [failure, setFailure] = useState<string>();

  async function deleteAccount(): Promise<void> {
    const result = await phone.call('DELETE /me', {});
    setAsking(false);
    if (result.kind !== 'ok') return setFailure(explainFailure(result));
    await phone.signOut();
    showDone(t('Your account is deleted.'));
  }

  return (
    <Screen
      title={t('Delete account')}
      footer={
        <Button kind="danger" label={t('Delete my account')} disabled={hasUnsent} onPress={() => setAsking(true)} />
      }
    >
      {failure !== undefined && <Banner tone="danger" text={failure} />}
      {hasUnsent && (
        <Banner
          tone="warning"
          text={t('You have unsent work. Let it reach the office first, so that you are paid for it.')}
        />
      )}
      <Text>{t('Your name, contact details, picture and answers are erased, and you can no longer log in.')}</Text>
      <Text>{t('Tasks that you have not started go back to dispatch. Fees and their dates stay in the books.')}</Text>
      {asking && (
        <Sheet
          title={t('Delete your account?')}
          onClose={() => setAsking(false)}
          footer={
            <>
              <Button
                kind="danger"
                label={t('Delete for good')}
                busy={deleting}
                onPress={() => startDeleting(() => deleteAccount().catch(reportError))}
              />
              <Button kind="main" label={t('Keep my account')} disabled={deleting} onPress={() => setAsking(false)} />
            </>
          }
        >
          <Text>{t('This cannot be undone.')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
