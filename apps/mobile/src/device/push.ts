import type { BodyOf, PushData } from '@field-agent/contract';
import type { Client } from '@field-agent/contract/client';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { createPermission, type Permission, stateOf } from './permission';
import { VIBRATIONS } from './sound';

type PushToken = BodyOf<'PUT /me/push-token'>;

type Push = {
  /** Rejects without a network, or in a build that has no push credentials. */
  getToken(server: Client): Promise<PushToken>;
  /** Makes the token useless even if the server cannot be told, and clears the tray. */
  forget(): Promise<void>;
  // Each of these returns the way to stop listening.
  onNewToken(listener: (token: PushToken) => void): () => void;
  /** A push that comes while the app is on screen. */
  onArrival(listener: (data: PushData) => void): () => void;
  /** Also hears the tap that started the app. */
  onTap(listener: (data: PushData) => void): () => void;
};

// On screen, a push only prompts a sync and the app rings for what that brings. So socket and push never both ring.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** The server names these ids. Android fixes a channel's sound and vibration when it is first made. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('requests', {
    name: i18n.t('Task requests'),
    importance: Notifications.AndroidImportance.MAX,
    sound: 'request.wav',
    enableVibrate: true,
    vibrationPattern: VIBRATIONS.request,
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: i18n.t('Changes to your tasks'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATIONS.update,
  });
}

// Android 13 prompts only once a channel exists, and `check` always comes first.
export const notificationPermission: Permission = createPermission({
  check: () => createChannels().then(Notifications.getPermissionsAsync).then(stateOf),
  ask: () => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(stateOf),
});

function toToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

function dataOf(notification: Notifications.Notification): PushData {
  return (notification.request.content.data ?? {}) as PushData;
}

export const push: Push = {
  getToken: () => Notifications.getDevicePushTokenAsync().then(toToken),
  async forget() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  onNewToken(listener) {
    // Expo Go has no push, and throws here on Android.
    if (isRunningInExpoGo()) return () => {};
    const subscription = Notifications.addPushTokenListener((token) => listener(toToken(token)));
    return () => subscription.remove();
  },
  onArrival(listener) {
    const subscription = Notifications.addNotificationReceivedListener((arrived) => listener(dataOf(arrived)));
    return () => subscription.remove();
  },
  onTap(listener) {
    function take(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(dataOf(response.notification));
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
