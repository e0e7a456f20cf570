/** Places near a position, from a server that speaks Tripadvisor's Terra API. */
import type { Coordinates } from '@planeside/domain/geo';
import type { GuideEntry } from '@planeside/domain/guide';
import { z } from 'zod';
import { fetchJson } from './http';

export type GuidePlace = Omit<GuideEntry, 'stationId'>;

export interface GuideSource {
  /** The name that users see beside the source's entries. */
  credit: string;
  /** Makes exactly one billable call. */
  fetchPlaces(position: Coordinates, signal: AbortSignal): Promise<GuidePlace[]>;
}

/** The API's largest radius and page. It bills for each location returned. */
const SEARCH_QUERY = { version: '1', radius: '8', unit: 'KM', size: '20' };

const CATEGORY_BY_TOP_LEVEL = new Map([
  ['Eat & Drink', 'Restaurant'],
  ['Accommodation', 'Hotel'],
  ['Attraction', 'Attraction'],
  ['Experience', 'Experience'],
]);

/** An optional field that is absent or invalid parses as `null`, so it does not fail the response. */
function allowMissing<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().catch(null);
}

const optionalTextSchema = allowMissing(z.string().trim().min(1));
const translationsSchema = z.array(
  z.object({ language: optionalTextSchema, value: optionalTextSchema, primary: allowMissing(z.boolean()) }),
);

const locationSchema = z.object({
  id: z.number(),
  names: translationsSchema,
  status: z.object({ value: z.string() }),
  descriptions: allowMissing(translationsSchema),
  coordinates: allowMissing(
    z.object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) }),
  ),
  categories: allowMissing(
    z.array(z.object({ display_name: optionalTextSchema, top_level_category: optionalTextSchema })),
  ),
  traveler_ratings: allowMissing(
    z.object({
      overall: z.object({
        rating: allowMissing(z.number().positive().max(5)),
        count: allowMissing(z.int().positive()),
      }),
    }),
  ),
  urls: allowMissing(
    z.object({ tripadvisor: z.object({ main: z.url({ protocol: /^https?$/, normalize: true }) }) }),
  ),
  addresses: allowMissing(z.array(z.object({ formatted: optionalTextSchema }))),
});

const responseSchema = z.object({ data: z.array(z.object({ location: locationSchema })) });

/** Prefers English, then the primary language. */
function pickTranslation(translations: z.infer<typeof translationsSchema>): string | null {
  const candidates = translations.filter(({ value }) => value !== null);
  const translation =
    candidates.find(({ language }) => language?.startsWith('en')) ??
    candidates.find(({ primary }) => primary) ??
    candidates[0];
  return translation?.value ?? null;
}

/** Returns `null` for a location that is closed or has no name or coordinates. */
function toPlace(location: z.infer<typeof locationSchema>): GuidePlace | null {
  const name = pickTranslation(location.names);
  if (location.status.value !== 'OPEN' || !name || !location.coordinates) return null;
  const category = location.categories?.[0];
  return {
    externalId: String(location.id),
    name,
    category: CATEGORY_BY_TOP_LEVEL.get(category?.top_level_category ?? '') ?? 'Other',
    subcategory: category?.display_name ?? null,
    rating: location.traveler_ratings?.overall.rating ?? null,
    reviewCount: location.traveler_ratings?.overall.count ?? null,
    description: pickTranslation(location.descriptions ?? []),
    address: location.addresses?.[0]?.formatted ?? null,
    lat: location.coordinates.latitude,
    lng: location.coordinates.longitude,
    url: location.urls?.tripadvisor.main ?? null,
  };
}

export function createTripadvisorSource(origin: string, apiKey: string): GuideSource {
  return {
    credit: 'Tripadvisor',
    async fetchPlaces({ lat, lng }, signal) {
      const { data } = await fetchJson({
        url: `${origin}/api/locations/nearby`,
        query: { ...SEARCH_QUERY, lat: String(lat), lon: String(lng) },
        headers: { 'x-api-key': apiKey },
        schema: responseSchema,
        signal,
      });
      return data.flatMap(({ location }) => toPlace(location) ?? []);
    },
  };
}
