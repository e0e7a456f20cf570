/** The travel-review adapter, against the stand-in. */
import { expect, it } from 'vitest';
import { createTripadvisorSource } from '../../src/sources/tripadvisor';
import { setUpGuideSource } from './support';

const { nearby, environment } = await setUpGuideSource();
const POSITION = { lat: 52.3, lng: 4.79 };

const LOCATION = {
  id: 71,
  names: [{ language: 'nl', value: 'De Molen', primary: true }],
  descriptions: [{ language: 'en', value: 'Pancakes in a windmill.' }],
  status: { value: 'OPEN' },
  coordinates: { latitude: 52.31, longitude: 4.8 },
  categories: [{ display_name: 'Dutch', top_level_category: 'Eat & Drink' }],
  traveler_ratings: { overall: { rating: 4.5, count: 120 } },
  urls: { tripadvisor: { main: 'https://reviews.example/71' } },
  addresses: [{ formatted: 'Dijk 1, Amsterdam' }],
};

function fetchPlaces(apiKey = environment.GUIDE_KEY) {
  return createTripadvisorSource(environment.GUIDE_URL, apiKey).fetchPlaces(
    POSITION,
    new AbortController().signal,
  );
}

function fetchWithLocation(overrides) {
  nearby.mockReturnValue({ body: { data: [{ location: { ...LOCATION, ...overrides } }] } });
  return fetchPlaces();
}

it('searches around the given position', async () => {
  await fetchPlaces();
  expect(nearby).toHaveBeenCalledExactlyOnceWith(POSITION);
});

it('maps a complete location', async () => {
  expect(await fetchWithLocation({})).toEqual([
    {
      externalId: '71',
      name: 'De Molen',
      category: 'Restaurant',
      subcategory: 'Dutch',
      rating: 4.5,
      reviewCount: 120,
      description: 'Pancakes in a windmill.',
      address: 'Dijk 1, Amsterdam',
      lat: 52.31,
      lng: 4.8,
      url: 'https://reviews.example/71',
    },
  ]);
});

it('prefers the English name', async () => {
  const names = [...LOCATION.names, { language: 'en-US', value: 'The Mill' }];
  expect(await fetchWithLocation({ names })).toMatchObject([{ name: 'The Mill' }]);
});

it.each([
  ['is closed', { status: { value: 'CLOSED' } }],
  ['is temporarily closed', { status: { value: 'TEMPORARILY_CLOSED' } }],
  ['has no name', { names: [] }],
  ['has no coordinates', { coordinates: undefined }],
])('omits a location that %s', async (_condition, overrides) => {
  expect(await fetchWithLocation(overrides)).toEqual([]);
});

it.each(['javascript:alert(1)', 'tel:+31205550100', 'planeside://trips', '/relative', ''])(
  'omits the link "%s"',
  async (main) => {
    expect(await fetchWithLocation({ urls: { tripadvisor: { main } } })).toMatchObject([{ url: null }]);
  },
);

it.each([[undefined], [null], [[]], [[{ top_level_category: 'Transport' }]]])(
  'uses the category Other for categories %j',
  async (categories) => {
    expect(await fetchWithLocation({ categories })).toMatchObject([{ category: 'Other' }]);
  },
);

it.each([undefined, {}, { overall: { rating: 0, count: 0 } }, { overall: { rating: 45 } }])(
  'gives no rating for traveler_ratings %j',
  async (ratings) => {
    expect(await fetchWithLocation({ traveler_ratings: ratings })).toMatchObject([{ rating: null }]);
  },
);

it('rejects a response in another format', async () => {
  nearby.mockReturnValue({ body: { data: [{ location_id: '71' }] } });
  await expect(fetchPlaces()).rejects.toThrow('unexpected value at data.0.location');
});

it('rejects when the key is refused', async () => {
  await expect(fetchPlaces('expired-key')).rejects.toMatchObject({ status: 401 });
});
