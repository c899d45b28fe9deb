import { HOUR, toIso } from '@field-agent/domain';
import { succeeded } from '../../apps/server/test/support/fleet.ts';

export const NO_PICKUP = { merchantName: '', merchantPhone: '', pickupAddress: '', pickupLat: null, pickupLng: null };

/** A business with every setting that the app shows. */
export async function givenBusiness({ office }) {
  await succeeded(
    office.patch('/office/settings', {
      name: 'Sample Couriers',
      region: 'DE',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
      support: {
        phone: '+493023125000',
        email: 'support@example.com',
        address: '5 Depot Road, Berlin',
        website: 'https://example.com',
      },
      taskTemplates: [
        { id: 'parcel', name: 'Parcel', serviceVisit: false },
        { id: 'repair', name: 'Repair', serviceVisit: true },
      ],
    }),
  );
}

export async function givenSignupTemplate({ office }) {
  const fields = [
    { key: 'licence', label: 'Licence no.', type: 'text', required: true },
    { key: 'years', label: 'Years riding', type: 'number', required: false },
    { key: 'emergency', label: 'Emergency contact', type: 'phone', required: false },
    { key: 'zone', label: 'Zone', type: 'dropdown', required: true, options: ['North', 'South'] },
    { key: 'permit', label: 'Permit', type: 'photo', required: true },
  ];
  await succeeded(office.put('/office/signup-template', { name: 'Riders', fields }));
}

export function windowIn(hours) {
  return { scheduledStart: toIso(Date.now() + hours * HOUR), scheduledEnd: toIso(Date.now() + (hours + 3) * HOUR) };
}
