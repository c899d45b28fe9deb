import type { VehicleSpeeds, VehicleType } from '@field-agent/domain';

/** From arriving at a place to leaving it, however many orders change hands there. */
export const STOP_MINUTES = 4;

export function metresPerMinute(vehicle: VehicleType, speeds: VehicleSpeeds): number {
  return (speeds[vehicle] * 1000) / 60;
}

/** The work of a service visit, on top of its stop. */
export const VISIT_MINUTES = 30;
