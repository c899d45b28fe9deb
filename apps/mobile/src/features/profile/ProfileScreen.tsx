import type { TemplateField } from '@field-agent/domain';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsReadOnly, useView } from '../../phone/context';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Empty } from '../../ui/Empty';
import { ListRow, Rows, RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { LanguageRow } from '../language/LanguageRow';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';
import { StoredImage } from '../proof/StoredImage';
import { Avatar } from './Avatar';
import { vehicleLabel } from './wording';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const agent = useView((view) => view.agent());
  const fields = useView((view) => view.business())?.signupTemplate.fields ?? [];
  const unsent = useView((view) => view.unsent().some((action) => action.kind === 'profile'));
  const readOnly = useIsReadOnly();
  if (!agent)
    return (
      <Screen title={t('Profile')} leading="menu">
        <Empty text={t('Loading your profile…')} />
      </Screen>
    );

  return (
    <Screen
      title={t('Profile')}
      leading="menu"
      footer={
        !readOnly && <Button kind="main" label={t('Edit profile')} onPress={() => router.push('/account/edit')} />
      }
    >
      <LoginEndedBanner />
      <Row wrap style={styles.who}>
        <Avatar agent={agent} size={88} />
        <Text type="address">{agent.name}</Text>
        {unsent && <Chip glyph={CloudUpload} tone="warning" label={t('Pending sync')} />}
      </Row>
      <Rows>
        <ListRow caption={t('Email')} text={agent.email ?? t('Not given')} />
        <ListRow caption={t('Phone')} text={agent.phone ?? t('Not given')} />
        <LanguageRow />
      </Rows>
      <Rows title={t('Vehicle')}>
        <ListRow caption={t('Vehicle type')} text={vehicleLabel(t, agent.vehicleType)} />
        <ListRow caption={t('Plate')} text={agent.vehiclePlate || t('Not given')} />
        <ListRow caption={t('Colour')} text={agent.vehicleColour || t('Not given')} />
      </Rows>
      {fields.length > 0 && (
        <Rows title={t('For the office')}>
          {fields.map((field) => (
            <Answer key={field.key} field={field} answer={agent.templateAnswers[field.key]} />
          ))}
        </Rows>
      )}
      {!readOnly && (
        <Rows title={t('Account')}>
          <ListRow glyph={KeyRound} text={t('Change password')} onPress={() => router.push('/account/password')} />
          <ListRow glyph={AtSign} text={t('Change email or number')} onPress={() => router.push('/account/address')} />
          <ListRow
            glyph={UserX}
            colour="danger"
            text={t('Delete account')}
            onPress={() => router.push('/account/delete')}
          />
        </Rows>
      )}
    </Screen>
  );
}

function Answer({ field, answer }: { field: TemplateField; answer: string | undefined }): ReactNode {
  const { t } = useTranslation();
  if (field.type !== 'photo' || !answer) return <ListRow caption={field.label} text={answer || t('Not given')} />;
  return (
    <RuledRow>
      <Text type="small" colour="quiet">
        {field.label}
      </Text>
      <StoredImage name={answer} label={field.label} />
    </RuledRow>
  );
}

const styles = StyleSheet.create({ who: { gap: SPACE.l } });
