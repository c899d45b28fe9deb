import type * as Native from './browser-text-scale';

/** React Native for Web sets text in pixels, which would ignore the browser's font size. */
export const BROWSER_TEXT_SCALE: typeof Native.BROWSER_TEXT_SCALE =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
