import { setTimeout } from 'node:timers/promises';
import type { PlaceMatch } from '@field-agent/contract';
import { SECOND } from '@field-agent/domain';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { isLink, readMapPoint } from './map-links.ts';
import { findPins } from './pins.ts';

type NominatimPlace = {
  lat: string;
  lon: string;
  display_name?: string;
  place_rank?: number;
  class?: string;
  type?: string;
};

/** Nominatim ranks a street 26 or 27 and a house 30. The middle of a town or postcode is no place to deliver to. */
const RANK_OF_A_STREET = 26;
const TIME_TO_ANSWER = 8 * SECOND;

export async function findPlace(needs: Needs<'db' | 'config'>, text: string): Promise<PlaceMatch[]> {
  const point = readMapPoint(text);
  if (point) return [{ ...point, label: `${point.lat}, ${point.lng}`, source: 'link' }];
  if (isLink(text)) {
    throw invalidField('text', 'link holds no coordinates. Open it, and copy the long link from the browser');
  }
  const pin = (await findPins(needs.db, [text]))(text);
  return pin ? [{ ...pin, label: text, source: 'remembered' }] : lookUp(needs, text);
}

/** Asks the Nominatim-compatible service, if one is set up. Best match first. */
export async function lookUp({ config }: Needs<'config'>, address: string): Promise<PlaceMatch[]> {
  if (!config.geocoderUrl) return [];
  const url = new URL(config.geocoderUrl);
  if (!/\/search(?:\.php)?$/.test(url.pathname)) url.pathname = url.pathname.replace(/\/?$/, '/search');
  const parameters = { format: 'json', limit: '5', q: address, key: config.geocoderKey };
  for (const [name, value] of Object.entries(parameters)) if (value) url.searchParams.set(name, value);

  return (await fetchPlaces(url)).filter(isStreetOrDoor).flatMap(({ lat, lon, display_name = address }) => {
    const point = readMapPoint(`geo:${lat},${lon}`);
    return point ? [{ ...point, label: display_name, source: 'look_up' }] : [];
  });
}

/** Hosted services take only `format=json`, where older versions give no rank. */
function isStreetOrDoor(place: NominatimPlace): boolean {
  if (place.place_rank !== undefined) return place.place_rank >= RANK_OF_A_STREET;
  return place.class === 'place' ? place.type === 'house' : place.class !== 'boundary';
}

async function fetchPlaces(url: URL, triesLeft = 2): Promise<NominatimPlace[]> {
  // The causes leave out the address of the service, which holds its key.
  const failure = (cause: string): Refusal => new Refusal('look_up_failed', `The address look-up service ${cause}`);
  const response = await fetch(url, {
    headers: { 'user-agent': 'field-agent-delivery' },
    signal: AbortSignal.timeout(TIME_TO_ANSWER),
  }).catch(() => undefined);
  if (!response) throw failure('cannot be reached');
  const places: unknown = await response.json().catch(() => undefined);
  // Hosted services allow one or two requests a second.
  if (response.status === 429 && triesLeft > 0) return fetchPlaces(await setTimeout(SECOND, url), triesLeft - 1);
  // LocationIQ's way to say that nothing matches.
  if (response.status === 404 && JSON.stringify(places ?? '').includes('Unable to geocode')) return [];
  if (!response.ok) throw failure(`answered with status ${response.status}`);
  if (!Array.isArray(places)) throw failure('does not answer as Nominatim does. Check GEOCODER_URL');
  return places as NominatimPlace[];
}
