import type * as Burnt from 'burnt';
import { isRunningInExpoGo } from 'expo';
import { system } from './system';

export function toast(options: Parameters<typeof Burnt.toast>[0]): void {
  // Expo Go lacks burnt, which throws on import there.
  if (isRunningInExpoGo()) system.alert(options.title, options.message ?? '');
  else void (require('burnt') as typeof Burnt).toast(options);
}
