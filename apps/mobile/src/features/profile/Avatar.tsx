import type { Agent } from '@field-agent/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useColours } from '../../ui/theme';
import { StoredImage } from '../proof/StoredImage';

/** The picture's upload key, or its file's name while the edit is unsent. Empty without a picture. */
export function pictureOf({ photoUrl }: Agent): string {
  return photoUrl?.split('/').at(-1) ?? '';
}

export function Avatar({ agent, size }: { agent: Agent; size: number }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const round = { width: size, height: size, borderRadius: size / 2 };
  return agent.photoUrl ? (
    <StoredImage name={pictureOf(agent)} label={t('Profile picture')} style={round} />
  ) : (
    <View style={[styles.blank, round, { backgroundColor: colours.goodGround }]}>
      <Icon glyph={UserRound} colour="good" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ blank: { alignItems: 'center', justifyContent: 'center' } });
