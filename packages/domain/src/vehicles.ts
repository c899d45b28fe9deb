export const VEHICLE_TYPES = ['bike', 'scooter', 'car', 'van'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

/** Kilometres an hour through town, measured along the straight line. */
export type VehicleSpeeds = Record<VehicleType, number>;
export const USUAL_SPEEDS: VehicleSpeeds = { bike: 13, scooter: 19, car: 22, van: 20 };

/** How many on-demand orders fit on one trip. */
export const VEHICLE_CAPACITY: Record<VehicleType, number> = { bike: 3, scooter: 4, car: 6, van: 8 };
