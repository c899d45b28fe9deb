import { isNowhere } from '@field-agent/domain';
import type { Router } from '../http/router.ts';
import { invalidField } from '../refusal.ts';
import type { Services } from '../services.ts';
import { findPlace } from './look-up.ts';
import { listMerchants, removeMerchant, saveMerchant } from './merchants.ts';
import { forgetPins, listPins, rememberPin } from './pins.ts';

export function placeRoutes(route: Router, services: Services): void {
  const { db } = services;
  const canLookUp = services.config.geocoderUrl !== undefined;
  const emptyReply = (): object => ({});

  route('GET /office/merchants', async () => ({ merchants: await listMerchants(db) }));
  route('POST /office/merchants', ({ body }) => saveMerchant(services, body));
  route('PUT /office/merchants/{id}', ({ params, body }) => saveMerchant(services, body, params.id));
  route('DELETE /office/merchants/{id}', ({ params }) => removeMerchant(services, params.id).then(emptyReply));
  route('GET /office/address-pins', async ({ query }) => ({ ...(await listPins(db, query.startsWith)), canLookUp }));
  route('PUT /office/address-pins', ({ body }) => {
    if (isNowhere(body.lat, body.lng)) throw invalidField('lat', 'and lng must not both be 0');
    return db.write((tx) => rememberPin(tx, body)).then(emptyReply);
  });
  route('DELETE /office/address-pins', ({ query }) =>
    db.write((tx) => forgetPins(tx, [query.address])).then(emptyReply),
  );
  route('GET /office/places', async ({ query }) => ({ matches: await findPlace(services, query.text), canLookUp }));
}
