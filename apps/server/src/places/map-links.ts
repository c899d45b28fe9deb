import { isNowhere, type Point } from '@field-agent/domain';

const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const PAIR = new RegExp(String.raw`^(?:loc:)?\s*${NUMBER}\s*,\s*${NUMBER}\s*(?:[,;(]|$)`);
const BARE_PAIR = /^\(?([-+]?\d{1,3}\.\d+)°?(?:\s*[,;]\s*|\s+)([-+]?\d{1,3}\.\d+)°?\)?$/;
const COMMA_PAIR = /^\(?([-+]?\d{1,3},\d+)(?:\s*;\s*|,?\s+)([-+]?\d{1,3},\d+)\)?$/;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)°\s*(?:(\d{1,2}(?:\.\d+)?)['′]\s*)?(?:(\d{1,2}(?:\.\d+)?)["″]\s*)?`;
const COMPASS_PAIR = new RegExp(String.raw`^${ANGLE}([NS])[\s,]*${ANGLE}([EW])$`, 'i');

/** Parameters that hold the place itself, in the links of Google, Apple and Waze. */
const PLACE_PARAMETERS = ['coordinate', 'destination', 'daddr', 'query', 'q', 'll'];

export function isLink(text: string): boolean {
  return /^(?:https?:\/\/|geo:)/i.test(text.trim());
}

/** The point in a map link or in typed coordinates. A link is only read, so a shortened one gives nothing. */
export function readMapPoint(text: string): Point | undefined {
  const url = isLink(text) ? URL.parse(text.trim()) : null;
  const [lat, lng] = ((url ? pairInLink(url) : typedPair(text.trim())) ?? []).map(Number);
  if (lat === undefined || lng === undefined || isNowhere(lat, lng)) return undefined;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

type Pair = (string | number)[] | undefined;

function typedPair(text: string): Pair {
  const compass = COMPASS_PAIR.exec(text);
  if (compass) return [degrees(compass.slice(1, 5)), degrees(compass.slice(5))];
  return (BARE_PAIR.exec(text) ?? COMMA_PAIR.exec(text))?.slice(1).map((part) => part.replace(',', '.'));
}

function degrees([whole, minutes = '0', seconds = '0', side = '']: (string | undefined)[]): number {
  return (Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600) * (/[SW]/i.test(side) ? -1 : 1);
}

/** A link may hold both a marker and the middle of the view. The marker is what the sender means. */
function pairInLink({ protocol, hostname, pathname, search, searchParams, hash }: URL): Pair {
  const find = (pattern: RegExp, text: string): Pair => pattern.exec(text)?.slice(1);
  const inParameter = PLACE_PARAMETERS.map((name) => find(PAIR, searchParams.get(name) ?? '')).find(Boolean);
  if (protocol === 'geo:') return inParameter ?? find(PAIR, pathname);
  // Some other services use the same parameters with the longitude first.
  if (!/(?:^|\.)(?:google\.[a-z.]+|apple\.com|waze\.com|openstreetmap\.org|osm\.org)$/.test(hostname)) return undefined;

  const [markerLat, markerLng] = [searchParams.get('mlat'), searchParams.get('mlon')];
  if (markerLat && markerLng) return [markerLat, markerLng];
  // The view of a route is centred between its ends, where nobody lives.
  if (/\/dir(?:ections)?(?:\/|$)/.test(pathname)) return inParameter;
  const googleMarker = [...(pathname + search).matchAll(new RegExp(`!3d${NUMBER}!4d${NUMBER}`, 'g'))].at(-1)?.slice(1);
  return (
    googleMarker ??
    inParameter ??
    find(new RegExp(String.raw`/(?:place|search)/${NUMBER},(?:\+|%20)*${NUMBER}(?:/|$)`), pathname) ??
    find(new RegExp(`/@${NUMBER},${NUMBER}`), pathname) ??
    find(new RegExp(String.raw`map=[\d.]+/${NUMBER}/${NUMBER}`), hash)
  );
}
