import type { Stop } from '@field-agent/domain';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { system } from './system';

// iOS has no handler for `geo:`.
const DIRECTIONS = Platform.select({
  android: 'geo:0,0?q=',
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

function openOrShow(url: string, title: string, text: string): void {
  system.open(url).catch(() => system.alert(title, text));
}

export function dial(number: string): void {
  openOrShow(`tel:${number}`, i18n.t('Call this number'), number);
}

/** Not every messaging app takes the text. */
export function sendSms(number: string, text?: string): void {
  const body = text ? `${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}` : '';
  openOrShow(`sms:${number}${body}`, i18n.t('Send a message to this number'), number);
}

export function sendMail(address: string, subject?: string): void {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
  openOrShow(`mailto:${recipient}${query}`, i18n.t('Write to this address'), address);
}

export function openDirections({ point, address }: Pick<Stop, 'point' | 'address'>): void {
  const destination = point ? `${point.lat},${point.lng}` : encodeURIComponent(address);
  openOrShow(DIRECTIONS + destination, i18n.t('No maps app opened. Go to this address'), address || destination);
}

/** Owners often type their site without its scheme. Nothing but a web page is ever opened. */
export function openWebsite(address: string): void {
  openOrShow(/^https?:\/\//i.test(address) ? address : `https://${address}`, i18n.t('Visit this website'), address);
}

export function openSettings(): void {
  const steps =
    Platform.OS === 'web'
      ? i18n.t(
          "Tap the icon beside the address bar, then Permissions. If the app is on your home screen, find it in the phone's Settings.",
        )
      : i18n.t("Open the phone's Settings and find this app.");
  system.openSettings().catch(() => system.alert(i18n.t('Change what this app may use'), steps));
}
