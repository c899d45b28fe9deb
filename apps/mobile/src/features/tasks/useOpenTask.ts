import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** At once, and by the screen's name. `router.navigate` waits for a frame, and compiles every route's pattern anew. */
export function useOpenTask(): (task: { assignmentId: string }) => void {
  const navigation = useNavigation();
  return ({ assignmentId }) =>
    navigation.dispatchSync(CommonActions.navigate('task/[assignmentId]/index', { assignmentId }));
}
