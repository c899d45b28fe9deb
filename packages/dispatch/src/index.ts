export { planOffers } from './offers/plan-offers.ts';
export * from './offers/round.ts';
export { seededRandom } from './random.ts';
export { orderStops } from './routing/order-stops.ts';
export type { OrderedStop, RoutedTask } from './routing/stops.ts';
export { type Day, type DayAgent, type DayTask, planDay } from './routing/plan-day.ts';
