import { useNavigationContainerRef } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** At once, and by the screen's name. `router.navigate` waits for a frame, and compiles every route's pattern anew. */
export function useOpenTask(): (task: { assignmentId: string }) => void {
  // A screen's own navigation changes when a preloaded screen shows, which would draw each row again.
  const navigation = useNavigationContainerRef();
  return ({ assignmentId }) =>
    navigation.current?.dispatchSync(CommonActions.navigate('task/[assignmentId]/index', { assignmentId }));
}
