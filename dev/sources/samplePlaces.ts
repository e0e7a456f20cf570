/** Invented places around any position, in the guide source's wire format. */
import { hash } from 'node:crypto';
import { EARTH_RADIUS_M, METERS_PER_STATUTE_MILE, toRadians, type Coordinates } from '@planeside/domain/geo';

const NAME_PREFIXES = [
  'Juniper',
  'Lantern',
  'Old Mill',
  'Copper Beech',
  'Kingfisher',
  'Meridian',
  'Saffron',
  'Northgate',
  'Larkspur',
  'Three Bridges',
  'Amber',
  'Windlass',
  'Foxglove',
];
const STREET_NAMES = ['Market Street', 'Station Road', 'Park Avenue', 'Orchard Lane', 'Union Square'];

/** Name suffix, top-level category, display name and description. */
const PLACE_TEMPLATES = [
  ['Grill', 'Eat & Drink', 'Steakhouse', 'Dry-aged steaks over a wood fire, with a private room for twelve.'],
  [
    'House Hotel',
    'Accommodation',
    'Boutique hotel',
    'Forty rooms around a courtyard. The desk is staffed all night.',
  ],
  ['Gardens', 'Attraction', 'Park', 'Glasshouses, a lake and a level running path, open from sunrise.'],
  [
    'Oyster Bar',
    'Eat & Drink',
    'Seafood',
    'A counter and a few tables. The menu follows the morning market.',
  ],
  ['Aviation Museum', 'Attraction', 'Museum', 'Two hangars of restored airliners and a working radio room.'],
  ['Suites', 'Accommodation', 'Business hotel', 'Suites with kitchens, a lap pool and day rates.'],
  ['Walking Tours', 'Experience', 'Guided tour', 'Two hours through the old center with a local historian.'],
  ['Coffee Roasters', 'Eat & Drink', 'Café', 'Roasts on the premises and serves breakfast from six.'],
  ['Gallery', 'Attraction', 'Art gallery', 'Regional painting and photography in a former freight depot.'],
] as const;

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** The same `position` always gives the same places, best rated first. Their links lead to `origin`. */
export function buildNearbyReply(position: Coordinates, origin: string) {
  const getRandomBytes = (salt: string) =>
    hash('sha256', `${position.lat},${position.lng},${salt}`, 'buffer');
  const prefixOffset = getRandomBytes('prefix').readUInt8();

  const data = PLACE_TEMPLATES.map(([nameSuffix, topLevelCategory, displayName, description], index) => {
    const bytes = getRandomBytes(nameSuffix);
    const id = bytes.readUInt32BE(0);
    const distanceM = 900 + (bytes.readUInt16BE(4) % 7000);
    const bearing = bytes.readUInt16BE(6) % 360;
    const distanceDeg = distanceM / METERS_PER_DEGREE;
    const name = `${NAME_PREFIXES[(prefixOffset + index) % NAME_PREFIXES.length]} ${nameSuffix}`;
    const location = {
      id,
      names: [{ language: 'en', value: name, primary: true }],
      descriptions: [{ language: 'en', value: description }],
      status: { value: 'OPEN' },
      coordinates: {
        latitude: position.lat + distanceDeg * Math.cos(toRadians(bearing)),
        longitude:
          position.lng + (distanceDeg * Math.sin(toRadians(bearing))) / Math.cos(toRadians(position.lat)),
      },
      categories: [{ display_name: displayName, top_level_category: topLevelCategory }],
      traveler_ratings: {
        overall: { rating: (48 - index) / 10, count: 40 + (bytes.readUInt16BE(8) % 2400) },
      },
      urls: { tripadvisor: { main: `${origin}/places/${id}` } },
      addresses: [{ formatted: `${1 + bytes.readUInt8(10)} ${STREET_NAMES[id % STREET_NAMES.length]}` }],
    };
    return {
      location,
      distance_kilometers: distanceM / 1000,
      distance_miles: distanceM / METERS_PER_STATUTE_MILE,
      bearing,
    };
  });
  return { data, pagination: { page: 1, size: data.length, total_elements: data.length, total_pages: 1 } };
}
