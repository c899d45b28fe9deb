import type * as Burnt from 'burnt';
import { isRunningInExpoGo } from 'expo';
import { AccessibilityInfo, Platform } from 'react-native';
import { system } from './system';

/** An iPhone's toast is one line of some 190 points, and cuts off the rest. */
const LETTERS_IN_AN_IPHONE_TOAST = 26;
/** burnt hands Android milliseconds, where 1 means long and anything else short. */
const SECONDS = Platform.select({ android: 0.001, default: 5 });

export function toast(preset: 'done' | 'error', title: string): void {
  // Expo Go lacks burnt, which throws on import there.
  if (isRunningInExpoGo()) return system.alert(title, '');
  const burnt = require('burnt') as typeof Burnt;
  const options = { title, preset, haptic: preset === 'done' ? 'success' : 'error' } as const;
  // Only Android reads its toasts out.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  if (Platform.OS === 'ios' && title.length > LETTERS_IN_AN_IPHONE_TOAST) burnt.alert({ ...options, duration: 3 });
  else burnt.toast({ ...options, duration: SECONDS });
}
