import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { ById, Id, Input, Latitude, Longitude, Nullable, OneOf, Time } from './fields.ts';

export const trackingProblems = { link_expired: [410, 'The tracking link has expired'] } as const;

const Point = Type.Object({ lat: Latitude, lng: Longitude });

const Tracking = Type.Object({
  serviceCode: Type.String(),
  serviceVisit: Type.Boolean(),
  stage: OneOf(['booked', 'collecting', 'on_the_way', 'arrived', 'done', 'failed', 'cancelled']),
  scheduledStart: Time,
  scheduledEnd: Time,
  doneAt: Nullable(Time),
  pin: Type.Optional(Type.String({ description: 'For the agent at the door, while the task waits for it.' })),
  ride: Nullable(
    Type.Object(
      { firstName: Type.String(), position: Nullable(Point), destination: Nullable(Point) },
      { description: 'Only while the agent rides to this customer.' },
    ),
  ),
});
export type Tracking = Static<typeof Tracking>;

export const trackingEndpoints = {
  'GET /tracking/{token}': {
    summary: 'What a customer may know of their task',
    access: 'public',
    params: Input({ token: Id }),
    reply: Tracking,
    problems: ['link_expired'],
  },
  'GET /office/tasks/{id}/tracking-link': {
    summary: "The link to a task's page for its customer",
    description: 'Always the same one. It works until a day after the task ends.',
    access: OFFICE,
    params: ById,
    reply: Type.Object({ url: Type.String() }),
    problems: ['link_expired'],
  },
} as const satisfies Endpoints;
