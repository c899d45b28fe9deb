import { useChatAlerts } from '../chat/useChat';
import { usePositionSharing } from './share-position';
import { useAlerts } from './useAlerts';
import { useInterruptedPhoto } from './useInterruptedPhoto';
import { usePermissions } from './usePermissions';
import { usePush } from './usePush';

/** All that the phone does for the agent, whichever screen is open. */
export function useDuty(): void {
  usePermissions();
  usePositionSharing();
  usePush();
  useAlerts();
  useChatAlerts();
  useInterruptedPhoto();
}
