import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { usePosition } from '../../device/position';
import { Here, Today, useView } from '../../phone/context';
import { HeaderStatus } from '../../ui/Screen';
import { useColours } from '../../ui/theme';
import { ChatButton } from '../chat/ChatButton';
import { useHasChat } from '../chat/useChat';
import { useDuty } from '../duty/useDuty';
import { Requests } from '../requests/Requests';
import { useChosenServer } from '../sign-in/chosen-server';
import { UnsentCount } from '../unsent/UnsentCount';
import { useAllSentToast } from '../unsent/useAllSentToast';
import { pauseInStack } from './PauseWhenCovered';
import { useDate } from './useDate';

const AT_WORK = [
  '(menu)',
  'stops',
  'unsent',
  'chat',
  'task/[assignmentId]/index',
  'task/[assignmentId]/contact',
  'task/[assignmentId]/fail',
  'task/[assignmentId]/scan',
  'account/edit',
  'account/password',
  'account/address',
  'account/delete',
];
const SIGNING_IN = ['sign-up', 'log-in', 'code', 'forgotten-password'];
/** In a browser a card would have the screen below it laid out anew at each return. `index.html` hides that screen. */
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';
const UNSENT_COUNT = <UnsentCount />;
const WITH_CHAT = (
  <>
    <ChatButton />
    <UnsentCount />
  </>
);

/** Which screens the login allows. */
export function Screens(): ReactNode {
  const colours = useColours();
  const login = useView((view) => view.login()?.state);
  const needsPassword = useView((view) => view.agent()?.mustChangePassword === true) && login === 'active';
  const hasServer = useChosenServer() !== undefined;
  const status = useHasChat() ? WITH_CHAT : UNSENT_COUNT;
  const atWork = login !== undefined && !needsPassword;
  const start = needsPassword ? '/first-password' : atWork ? '/' : '/welcome';
  return (
    <HeaderStatus value={atWork && status}>
      <OnEveryScreen>
        <Stack
          screenLayout={pauseInStack}
          screenOptions={{
            headerShown: false,
            presentation: PRESENTATION,
            contentStyle: { backgroundColor: colours.ground },
          }}
        >
          <Stack.Protected guard={atWork} redirectTo={start}>
            {AT_WORK.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
            {/* A signature's first stroke must not swipe the screen away. */}
            <Stack.Screen name="task/[assignmentId]/proof" options={{ gestureEnabled: false }} />
          </Stack.Protected>
          <Stack.Protected guard={login !== 'active'} redirectTo={start}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Protected guard={login !== 'active' && hasServer} redirectTo={start}>
            {SIGNING_IN.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={needsPassword} redirectTo={start}>
            <Stack.Screen name="first-password" />
          </Stack.Protected>
          <Stack.Screen name="join" />
        </Stack>
      </OnEveryScreen>
    </HeaderStatus>
  );
}

function OnEveryScreen({ children }: { children: ReactNode }): ReactNode {
  useDuty();
  useAllSentToast();
  return (
    <Here value={usePosition()}>
      <Today value={useDate()}>
        <Requests>{children}</Requests>
      </Today>
    </Here>
  );
}
