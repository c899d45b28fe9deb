import { Alert, Linking } from 'react-native';

type System = {
  /** Rejects when no app takes the link. `canOpenURL` cannot tell beforehand, for a scheme the app has not declared. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Stays until it is dismissed, unlike a toast. */
  alert(title: string, text: string): void;
};

export const system: System = {
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  alert: (title, text) => Alert.alert(title, text),
};
