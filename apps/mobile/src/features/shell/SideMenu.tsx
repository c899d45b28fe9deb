import { router } from 'expo-router';
import { type DrawerContentComponentProps, useDrawerStatus } from 'expo-router/drawer';
import { CommonActions, DrawerActions } from 'expo-router/react-navigation';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headphones from 'lucide-react-native/icons/headphones';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Signpost from 'lucide-react-native/icons/signpost';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useView } from '../../phone/context';
import { type Glyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, TARGET, useColours } from '../../ui/theme';
import { SignOutSheet } from '../account/SignOutSheet';
import { Avatar } from '../profile/Avatar';

export function SideMenu({ navigation, state }: DrawerContentComponentProps): ReactNode {
  const open = useDrawerStatus() === 'open';
  // The chosen screen shows first, and the menu follows.
  const wasOpen = useDeferredValue(open);
  const current = state.routes[state.index]?.name;
  const previous = useDeferredValue(current);
  // The heaviest screen is drawn while the agent reads the menu.
  useEffect(() => {
    if (open) router.prefetch('/services');
  }, [open]);
  // A closed drawer only lies off the screen, where a keyboard or a screen reader would still find it.
  return (open || wasOpen) && <Menu shown={open ? current : previous} dispatch={navigation.dispatchSync} />;
}

type MenuProps = { shown: string | undefined; dispatch: DrawerContentComponentProps['navigation']['dispatchSync'] };

function Menu({ shown, dispatch }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const agent = useView((view) => view.agent());
  const hasCash = useView((view) => view.cash().entries.length > 0);
  const [signingOut, setSigningOut] = useState(false);
  const places = [
    { name: 'index', label: t('Tasks'), glyph: Signpost },
    { name: 'profile', label: t('Profile'), glyph: UserRound },
    { name: 'services', label: t('Services'), glyph: ClipboardList },
    { name: 'earnings', label: t('Earnings'), glyph: Wallet },
    ...(hasCash ? [{ name: 'cash', label: t('Cash'), glyph: Banknote }] : []),
    { name: 'headset', label: t('Headset'), glyph: Headphones },
    { name: 'contact-us', label: t('Contact us'), glyph: LifeBuoy },
  ];
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.menu}>
        {agent && (
          <View style={styles.who}>
            <Avatar agent={agent} size={64} />
            <Text type="address" style={styles.name}>
              {agent.name}
            </Text>
            <Text type="small" colour="quiet">
              {[agent.email, agent.phone].filter(Boolean).join('\n')}
            </Text>
          </View>
        )}
        {places.map(({ name, ...place }) => (
          <Item
            key={name}
            {...place}
            current={name === shown}
            onPress={() => dispatch(name === shown ? DrawerActions.closeDrawer() : CommonActions.navigate(name))}
          />
        ))}
        <View style={styles.fill} />
        <Item label={t('Sign out')} glyph={LogOut} onPress={() => setSigningOut(true)} />
      </ScrollView>
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </SafeAreaView>
  );
}

function Item({
  label,
  glyph,
  current = false,
  onPress,
}: {
  label: string;
  glyph: Glyph;
  current?: boolean;
  onPress: () => void;
}): ReactNode {
  const colours = useColours();
  const ink = current ? 'onSign' : 'text';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.item,
        (current || pressed) && { backgroundColor: colours[current ? 'sign' : 'rule'] },
      ]}
    >
      <Icon glyph={glyph} colour={ink} />
      <Text type="title" colour={ink}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  menu: { flexGrow: 1, padding: SPACE.m, gap: SPACE.xs },
  who: { padding: SPACE.m },
  name: { marginTop: SPACE.m },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    minHeight: TARGET.other,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
});
