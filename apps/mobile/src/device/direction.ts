import { directionOf, type Language } from '@field-agent/domain';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { preferences } from './preferences';

const RELOADED_FOR = 'reloaded-for-direction';

/** React Native reads the layout's direction only as it starts, so a change reloads the app. */
export async function layOutFor(language: Language): Promise<void> {
  const direction = directionOf(language);
  const rightToLeft = direction === 'rtl';
  // The first overrules a right-to-left phone, and the second a left-to-right one.
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL === rightToLeft) return preferences.remove(RELOADED_FOR);
  // A host that resets the direction, as Expo Go does, would otherwise reload for ever.
  if (preferences.get(RELOADED_FOR) === direction) return undefined;
  preferences.set(RELOADED_FOR, direction);
  return reloadAppAsync('The writing direction changed');
}
