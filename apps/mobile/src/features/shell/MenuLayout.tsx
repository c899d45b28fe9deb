import { Drawer, type DrawerContentComponentProps } from 'expo-router/drawer';
import LogOut from 'lucide-react-native/icons/log-out';
import Signpost from 'lucide-react-native/icons/signpost';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACE, useColours } from '../../ui/theme';

export function MenuLayout(): ReactNode {
  const colours = useColours();
  return (
    <Drawer
      drawerContent={(props) => <SideMenu {...props} />}
      screenOptions={{
        headerShown: false,
        swipeEnabled: false,
        drawerType: 'front',
        drawerStyle: { backgroundColor: colours.ground },
      }}
    >
      <Drawer.Screen name="index" />
      <Drawer.Screen name="earnings" />
    </Drawer>
  );
}

function SideMenu({ navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const name = useView((view) => view.agent()?.name);
  return (
    <SafeAreaView style={styles.menu}>
      <Text type="address">{name}</Text>
      <Button label={t('Tasks')} glyph={Signpost} onPress={() => navigation.navigate('index')} />
      <Button label={t('Earnings')} glyph={Wallet} onPress={() => navigation.navigate('earnings')} />
      <Button label={t('Sign out')} glyph={LogOut} onPress={() => void phone.signOut().catch(reportError)} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ menu: { padding: SPACE.l, gap: SPACE.m } });
