import type { SupportInfo, Tracking } from '@field-agent/contract';
import { button, el, sign } from '../page.ts';
import { LOCALE, TEXTS } from './texts.ts';

type Stage = Tracking['stage'];

const DELIVERY_STOPS: Stage[] = ['booked', 'collecting', 'on_the_way', 'done'];
const VISIT_STOPS: Stage[] = ['booked', 'on_the_way', 'arrived', 'done'];

const isCalledOff = (stage: Stage): boolean => stage === 'failed' || stage === 'cancelled';

export function statusSign({ stage, serviceVisit, ride }: Tracking): HTMLElement {
  const { title, detail } = TEXTS.stages(serviceVisit)[stage];
  return sign(isCalledOff(stage) ? 'red' : 'green', title, ride ? TEXTS.riding(ride.firstName) : detail);
}

/** In the business's time zone, which is named when the reader's clock differs from it. */
export function timing(
  { stage, scheduledStart, scheduledEnd, doneAt }: Tracking,
  timeZone: string,
): HTMLElement | null {
  if (isCalledOff(stage)) return null;
  const [start, end] = [new Date(doneAt ?? scheduledStart), new Date(doneAt ?? scheduledEnd)];
  const isToday = new Set([start, end, new Date()].map((at) => at.toLocaleDateString([], { timeZone }))).size === 1;
  const time = new Intl.DateTimeFormat(LOCALE, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    ...(!isToday && { weekday: 'short', day: 'numeric', month: 'short' }),
    ...(start.toLocaleString() !== start.toLocaleString([], { timeZone }) && { timeZoneName: 'short' }),
  }).formatRange(start, end);
  return el(
    'div',
    {},
    el('p', { class: 'quiet' }, doneAt ? TEXTS.doneAt : TEXTS.window),
    el('p', { class: 'large' }, isToday ? TEXTS.today(time) : time),
  );
}

export function doorPin({ pin }: Tracking): HTMLElement | null {
  if (!pin) return null;
  return el(
    'div',
    { class: 'ruled' },
    el('p', { class: 'quiet' }, TEXTS.pin),
    el('p', { class: 'large' }, pin),
    el('p', {}, TEXTS.pinAdvice),
  );
}

export function progress({ stage, serviceVisit }: Tracking): HTMLElement | null {
  if (isCalledOff(stage)) return null;
  const stops = serviceVisit ? VISIT_STOPS : DELIVERY_STOPS;
  const present =
    stage === 'done'
      ? stops.length
      : Math.max(stops.indexOf(stage === 'arrived' && !serviceVisit ? 'on_the_way' : stage), 0);
  const items = stops.map((stop, index) =>
    el(
      'li',
      index === present
        ? { class: 'present', 'aria-current': 'step' }
        : { class: index < present ? 'passed' : 'ahead' },
      TEXTS.stages(serviceVisit)[stop].title,
    ),
  );
  return el('div', { class: 'ruled' }, el('ol', { class: 'lane', 'aria-label': TEXTS.progress }, ...items));
}

export function contact({ phone, email }: SupportInfo): HTMLElement | null {
  if (phone) return button('other', `tel:${phone}`, TEXTS.call);
  return email ? button('other', `mailto:${email}`, TEXTS.write) : null;
}
