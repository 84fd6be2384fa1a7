import { point } from '#rules/schemas/projects.js';

const TIMEOUT_MS = 5000;

const NOMINATIM = {
  path: '/search',
  // Photon refuses parameters that it does not know, so each has its own.
  params: { format: 'jsonv2' },
  firstPoint: ([place]) =>
    place && { lat: Number(place.lat), lng: Number(place.lon) },
};

const PHOTON = {
  path: '/api',
  params: {},
  firstPoint: ({ features: [feature] }) =>
    feature && {
      lat: feature.geometry.coordinates[1],
      lng: feature.geometry.coordinates[0],
    },
};

/** The setting may name either service's search path, or only its root: then both are tried. */
const endpointsOf = geocoderUrl => {
  const path = new URL(geocoderUrl).pathname.replace(/\/+$/, '');
  const named = [NOMINATIM, PHOTON].find(kind => path.endsWith(kind.path));
  return named
    ? [{ ...named, path }]
    : [NOMINATIM, PHOTON].map(kind => ({ ...kind, path: path + kind.path }));
};

/** `{lat, lng}` from the operator's Nominatim or Photon, or null. Throws when it gives no usable answer. */
export const askGeocoder = async (geocoderUrl, address) => {
  for (const { path, params, firstPoint } of endpointsOf(geocoderUrl)) {
    const url = new URL(geocoderUrl);
    url.pathname = path;
    for (const entry of Object.entries({ ...params, q: address, limit: 1 }))
      url.searchParams.set(...entry);

    const response = await fetch(url, {
      headers: { 'user-agent': 'Renosite' },
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) {
      const found = firstPoint(await response.json());
      return found ? point.parse(found) : null;
    }
    await response.body?.cancel();
    if (response.status === 400) return null;
    if (response.status !== 404)
      throw new Error(`The geocoder answered ${response.status}.`);
  }
  throw new Error('GEOCODER_URL is neither a Nominatim nor a Photon.');
};
