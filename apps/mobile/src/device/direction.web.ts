import { directionOf } from '@field-agent/domain';
import type * as Native from './direction';

/** Sheets and toasts are drawn outside the app's root, and take their direction from the page. */
export const layOutFor: typeof Native.layOutFor = async (language) => {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
};
