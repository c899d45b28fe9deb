import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

export const nominatimPlace = (lat, lon, rank = 30) => ({
  lat: String(lat),
  lon: String(lon),
  place_rank: rank,
  display_name: 'A sample place',
  address: rank === 30 ? { house_number: '1' } : {},
});

/** Stands in for Nominatim's /search. `answer` gives the places for an address, or a status to fail with. */
export async function givenGeocoder(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    requests.push({ pathname, ...Object.fromEntries(searchParams) });
    void Promise.resolve(answer(searchParams.get('q')) ?? []).then((found) =>
      Array.isArray(found) ? response.end(JSON.stringify(found)) : response.writeHead(found).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { requests, GEOCODER_URL: `http://127.0.0.1:${server.address().port}` };
}
