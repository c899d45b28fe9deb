import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColours } from '../../ui/theme';
import { pauseInMenu } from './PauseWhenCovered';
import { SideMenu } from './SideMenu';

export function MenuLayout(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <Drawer
      drawerContent={(props) => <SideMenu {...props} />}
      screenLayout={pauseInMenu}
      screenOptions={{
        headerShown: false,
        swipeEnabled: false,
        drawerType: 'front',
        overlayColor: colours.scrim,
        overlayAccessibilityLabel: t('Close the menu'),
        drawerStyle: { backgroundColor: colours.ground, width: 290 },
      }}
    >
      {['index', 'profile', 'services', 'earnings', 'cash', 'headset', 'contact-us'].map((name) => (
        <Drawer.Screen key={name} name={name} />
      ))}
    </Drawer>
  );
}
