import type { ShownMessage } from '@field-agent/sync';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useToday } from '../../phone/context';
import { Chip } from '../../ui/Chip';
import { formatMoment } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Shield } from '../../ui/Shield';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColours } from '../../ui/theme';

export function MessageRow({ message, isNew }: { message: ShownMessage; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  const { by, byName, text, taskId, serviceCode, announcement, at, isRead, unsent } = message;
  const isOwn = by === 'agent';
  const plate = [
    styles.plate,
    { backgroundColor: colours[isOwn ? 'goodGround' : 'surface'], borderColor: colours.rule },
  ];
  const content = (
    <>
      {(serviceCode !== null || announcement) && (
        <Row>
          {serviceCode === null ? (
            <Chip glyph={Megaphone} tone="info" label={t('Announcement')} />
          ) : (
            <Shield code={serviceCode} />
          )}
        </Row>
      )}
      <Text type={isOwn || !text ? 'body' : 'strong'} colour={text ? 'text' : 'quiet'}>
        {text || t('This message was erased.')}
      </Text>
      <Row wrap>
        <Text type="small" colour="quiet">
          {[byName, formatMoment(at, today), isOwn && isRead && t('Seen')].filter(Boolean).join(', ')}
        </Text>
        {isNew && <Chip glyph={Bell} tone="info" label={t('New')} />}
        {unsent === true && <Chip glyph={CloudUpload} tone="warning" label={t('Pending sync')} />}
      </Row>
    </>
  );
  return (
    <View style={[styles.row, isOwn && styles.own]}>
      {taskId === null ? (
        <View style={plate}>{content}</View>
      ) : (
        <Pressable
          role="button"
          onPress={() => router.push(`/task/${taskId}`)}
          style={({ pressed }) => [plate, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  own: { alignItems: 'flex-end' },
  plate: { maxWidth: '88%', padding: SPACE.m, gap: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.control },
  pressed: { opacity: 0.6 },
});
