import type { Tracking } from '@field-agent/contract';

type Stages = Record<Tracking['stage'], { title: string; detail: string }>;

const DELIVERY: Stages = {
  booked: { title: 'Booked', detail: 'This page follows your delivery as it happens.' },
  collecting: { title: 'Being picked up', detail: 'Your order is being collected.' },
  on_the_way: { title: 'On the way', detail: 'A map shows here when you are the next stop.' },
  arrived: { title: 'Arrived', detail: 'We are at your address.' },
  done: { title: 'Delivered', detail: 'Your order has arrived.' },
  failed: { title: 'Not delivered', detail: 'We could not complete this delivery.' },
  cancelled: { title: 'Cancelled', detail: 'This delivery will not take place.' },
};

const VISIT: Stages = {
  ...DELIVERY,
  booked: { title: 'Booked', detail: 'This page follows your visit as it happens.' },
  collecting: { title: 'Getting ready', detail: 'We are collecting what your visit needs.' },
  done: { title: 'Done', detail: 'The work is finished.' },
  failed: { title: 'Not completed', detail: 'We could not complete this visit.' },
  cancelled: { title: 'Cancelled', detail: 'This visit will not take place.' },
};

export const TEXTS = {
  stages: (serviceVisit: boolean): Stages => (serviceVisit ? VISIT : DELIVERY),
  riding: (firstName: string): string => `${firstName} is on the way to you.`,
  window: 'Expected',
  doneAt: 'Completed',
  today: (time: string): string => `Today, ${time}`,
  progress: 'Progress',
  map: (firstName: string): string => `Map of where ${firstName} is`,
  call: 'Call us',
  write: 'Write to us',
  loading: 'Loading…',
  offline: 'No connection. This page keeps trying.',
  expired: { title: 'This link has expired', detail: 'A tracking link works until a day after the job ends.' },
  unknown: { title: 'This link does not work', detail: 'Check that you opened the whole link from your message.' },
};
