import type { VehicleType } from '@field-agent/domain';
import type { TFunction } from 'i18next';

export function vehicleLabel(t: TFunction, vehicle: VehicleType): string {
  return { bike: t('Bike'), scooter: t('Scooter'), car: t('Car'), van: t('Van') }[vehicle];
}
