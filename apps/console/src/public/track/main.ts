import type { Business, Tracking } from '@field-agent/contract';
import { client, el, fill, sign, warning } from '../page.ts';
import type { RideMap } from './map.ts';
import { otherLanguages, TEXTS } from './texts.ts';
import { contact, doorPin, progress, statusSign, timing } from './view.ts';

/** Seconds until the next look. A stage that is not here is final. */
const PAUSES: Partial<Record<Tracking['stage'] | 'offline', number>> = {
  booked: 20,
  collecting: 10,
  on_the_way: 5,
  arrived: 20,
  offline: 5,
};

const parts = {
  header: el('header', {}),
  notice: el('section', {}, el('p', { class: 'quiet' }, TEXTS.loading)),
  status: el('section', { 'aria-live': 'polite' }),
  map: el('div', { class: 'map', hidden: '' }),
  progress: el('section', {}),
  footer: el('footer', {}),
};
fill(document.body, parts.header, el('main', {}, parts.notice, parts.status, parts.map, parts.progress), parts.footer);
document.body.append(otherLanguages());

let business: Business | undefined;
let map: Promise<RideMap | void> | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

async function look(): Promise<keyof typeof PAUSES | undefined> {
  const token = location.pathname.split('/')[2] ?? '';
  const [result, about] = await Promise.all([
    client('GET /tracking/{token}', { params: { token } }),
    business ? undefined : client('GET /business', {}),
  ]);
  if (about?.kind === 'ok') business = about.value;
  if (result.kind === 'ok' && business) {
    show(result.value, business);
    return result.value.stage;
  }
  if (result.kind === 'refused' && result.problem.status < 429) {
    showDeadLink(result.problem.code === 'link_expired' ? TEXTS.expired : TEXTS.unknown);
    return undefined;
  }
  update(parts.notice, warning(TEXTS.offline));
  return 'offline';
}

function show(tracking: Tracking, { name, timeZone, support, mapStyleUrl }: Business): void {
  document.title = [TEXTS.stages(tracking.serviceVisit)[tracking.stage].title, name].filter(Boolean).join(' – ');
  update(parts.header, el('strong', {}, name), el('strong', { class: 'shield' }, tracking.serviceCode));
  update(parts.notice);
  update(parts.status, statusSign(tracking), doorPin(tracking), timing(tracking, timeZone));
  update(parts.progress, progress(tracking));
  update(parts.footer, contact(support));
  void showRide(tracking.ride, mapStyleUrl);
}

function showDeadLink({ title, detail }: typeof TEXTS.expired): void {
  fill(document.body, el('main', {}, sign('blue', title, detail), business && contact(business.support)));
}

async function showRide(ride: Tracking['ride'], styleUrl: string): Promise<void> {
  parts.map.hidden = !ride?.position;
  if (!ride?.position) return;
  // The page does without a map that cannot load or draw.
  map ??= import('./map.ts').then(({ openMap }) => openMap(parts.map, styleUrl)).catch(() => parts.map.remove());
  (await map)?.show(ride);
}

/** Leaves an unchanged part alone, which keeps the focus and spares a screen reader the repeat. */
function update(part: HTMLElement, ...children: (HTMLElement | null)[]): void {
  if (el('div', {}, ...children).innerHTML !== part.innerHTML) fill(part, ...children);
}

async function keepLooking(): Promise<void> {
  const state = await look();
  const pause = state && PAUSES[state];
  clearTimeout(timer);
  if (pause && !document.hidden) timer = setTimeout(() => void keepLooking(), pause * 1000);
}

document.addEventListener('visibilitychange', () => {
  if (!document.hidden) void keepLooking();
});
void keepLooking();
