// Asked for a house that it does not know, Nominatim answers with the middle of the street or of something larger.
import { distanceMetres } from '@field-agent/domain';

export type NominatimPlace = {
  lat: string;
  lon: string;
  display_name?: string;
  /** Hosted services take only `format=json`, where older versions give no rank. */
  place_rank?: number;
  class?: string;
  type?: string;
  address?: { house_number?: string };
  /** South, north, west, east. */
  boundingbox?: [string, string, string, string];
};

/** A house ranks 30, and a town or postcode below this. */
const RANK_OF_A_STREET = 26;
const AREA_CLASSES = ['place', 'boundary', 'landuse', 'natural', 'waterway'];
const DWELLING_TYPES = ['house', 'farm', 'isolated_dwelling'];
const WIDEST_METRES = 1000;

/** Where addresses have no numbers, a named building, a farm or a short street is as near as a map gets. */
export function isPreciseEnough(place: NominatimPlace, address: string): boolean {
  if (place.address?.house_number) return true;
  return !isArea(place) && metresAcross(place) <= WIDEST_METRES && hasEveryNumberOf(address, place);
}

function isArea({ place_rank: rank, class: kind = '', type = '' }: NominatimPlace): boolean {
  if (kind === 'place' && DWELLING_TYPES.includes(type)) return false;
  return rank === undefined ? AREA_CLASSES.includes(kind) : rank < RANK_OF_A_STREET;
}

function metresAcross({ boundingbox }: NominatimPlace): number {
  const [south = 0, north = 0, west = 0, east = 0] = boundingbox?.map(Number) ?? [];
  return distanceMetres({ lat: south, lng: west }, { lat: north, lng: east });
}

/** A number that is neither in the street's name nor its postcode is a house that was not found. */
function hasEveryNumberOf(address: string, { display_name: found = '' }: NominatimPlace): boolean {
  const numbersIn = (text: string): string[] => text.normalize('NFKC').match(/\p{Nd}+/gu) ?? [];
  const unused = numbersIn(found);
  return numbersIn(address).every((number) => unused.includes(number) && unused.splice(unused.indexOf(number), 1));
}
