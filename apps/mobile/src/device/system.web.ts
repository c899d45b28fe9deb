import type * as Native from './system';

export const system: typeof Native.system = {
  // A new tab for `tel:`, `sms:` or `mailto:` would be left behind, blank.
  open: async (url) => void window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noopener'),
  openSettings: () => Promise.reject(new Error("A page cannot open the browser's settings")),
  alert: (title, text) => window.alert(`${title}\n\n${text}`),
};
