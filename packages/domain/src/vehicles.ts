export const VEHICLE_TYPES = ['bike', 'scooter', 'car', 'van'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];
