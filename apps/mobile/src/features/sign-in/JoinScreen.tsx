import { parseServerAddress } from '@field-agent/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QrScanner } from '../../device/QrScanner';
import { usePhone, useView } from '../../phone/context';
import { showError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { FormScreen } from '../forms/FormScreen';
import { chooseServer, useChosenServer } from './chosen-server';

/** A link or a QR code only fills the field in. Nothing is sent anywhere until the agent presses Connect. */
export function JoinScreen(): ReactNode {
  const { server } = useLocalSearchParams();
  const linked = parseServerAddress(String(server ?? ''));
  const [current] = useState(useChosenServer());
  return linked && linked === current ? <Redirect href="/" /> : <JoinForm key={linked} linked={linked} />;
}

function JoinForm({ linked = '' }: { linked?: string }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const signedInAt = useView((view) => view.login()?.server);
  const form = useForm({ defaultValues: { address: linked } });
  const server = parseServerAddress(useWatch({ control: form.control, name: 'address' })) ?? '';
  const [scanning, setScanning] = useState(false);
  const leavesLogin = signedInAt !== undefined && signedInAt !== server;

  function takeScan(text: string): void {
    const scanned = parseServerAddress(text);
    if (!scanned) return showError(t('This QR code names no server.'));
    form.setValue('address', scanned, { shouldValidate: true });
    setScanning(false);
  }

  async function prepare(): Promise<boolean> {
    const found = (await phone.clientFor(server)('GET /business', {})).kind === 'ok';
    if (found && leavesLogin) await phone.signOut();
    return found;
  }

  async function connect(): Promise<string | void> {
    if (!(await chooseServer(server, prepare)))
      return t('No Field Agent server answers there. Check the address and your connection.');
    router.dismissTo(phone.view.login() ? '/' : '/welcome');
  }

  return (
    <FormScreen form={form} title={t('Your company')} submitLabel={t('Connect')} onSubmit={connect}>
      <Text>
        {linked
          ? t('A link asks to connect this app to the server below. Connect only if it belongs to your company.')
          : t('Scan the QR code from your office, or type the address that they gave you.')}
      </Text>
      {scanning ? (
        <QrScanner onScan={takeScan} />
      ) : (
        !linked && <Button label={t('Scan the QR code')} glyph={ScanLine} onPress={() => setScanning(true)} />
      )}
      <FormField
        name="address"
        rules={{
          validate: (typed: string) =>
            Boolean(parseServerAddress(typed)) || t('Enter an address like fleet.example.com'),
        }}
        label={t('Server address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {server !== '' && (
        <Banner
          tone={server.startsWith('http:') ? 'warning' : 'info'}
          title={server}
          text={
            server.startsWith('http:')
              ? t('This address is not encrypted. Others on the network could read your password.')
              : t('Your password and your work will go to this server.')
          }
        />
      )}
      {leavesLogin && (
        <Banner
          tone="warning"
          text={t('You will leave {{server}}. Work recorded there is only ever sent there.', { server: signedInAt })}
        />
      )}
    </FormScreen>
  );
}
