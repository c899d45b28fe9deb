import { setTimeout } from 'node:timers/promises';
import type { PlaceMatch } from '@field-agent/contract';
import { SECOND } from '@field-agent/domain';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { isLink, readMapPoint } from './map-links.ts';
import { findPins } from './pins.ts';
import { isPreciseEnough, type NominatimPlace } from './precision.ts';

const TIME_TO_ANSWER = 8 * SECOND;

export async function findPlace(needs: Needs<'db' | 'config'>, text: string): Promise<PlaceMatch[]> {
  const point = readMapPoint(text);
  if (point) return [{ ...point, label: `${point.lat}, ${point.lng}`, source: 'link' }];
  if (isLink(text)) {
    throw invalidField('text', 'link holds no coordinates. Open it, and copy the long link from the browser');
  }
  const pin = (await findPins(needs.db, [text]))(text);
  return pin ? [{ ...pin, label: text, source: 'remembered' }] : (await lookUp(needs, text)).matches;
}

type LookUp = { matches: PlaceMatch[]; foundArea: boolean };

/** Asks the Nominatim-compatible service, if one is set up. Best match first. */
export async function lookUp({ config }: Needs<'config'>, address: string): Promise<LookUp> {
  if (!config.geocoderUrl) return { matches: [], foundArea: false };
  const url = new URL(config.geocoderUrl);
  if (!/\/search(?:\.php)?$/.test(url.pathname)) url.pathname = url.pathname.replace(/\/?$/, '/search');
  const parameters = { format: 'json', addressdetails: '1', limit: '5', q: address, key: config.geocoderKey };
  for (const [name, value] of Object.entries(parameters)) if (value) url.searchParams.set(name, value);

  const places = await fetchPlaces(url);
  const precise = places.filter((place) => isPreciseEnough(place, address));
  const matches = precise.flatMap(({ lat, lon, display_name = address }): PlaceMatch[] => {
    const point = readMapPoint(`geo:${lat},${lon}`);
    return point ? [{ ...point, label: display_name, source: 'look_up' }] : [];
  });
  return { matches, foundArea: precise.length < places.length };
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
