/** A station's local area guide, from a travel-review source. */
import { z } from 'zod';

const guideEntrySchema = z.object({
  externalId: z.string(),
  stationId: z.string(),
  name: z.string(),
  /** `Restaurant`, `Hotel`, `Attraction`, `Experience`, or `Other` when the source gives none of these. */
  category: z.string(),
  /** The source's narrower label, such as a cuisine. */
  subcategory: z.string().nullable(),
  rating: z.number().min(0).max(5).nullable(),
  reviewCount: z.number().nullable(),
  description: z.string().nullable(),
  address: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  /** The entry's page at the source, always http or https. */
  url: z.string().nullable(),
});
export type GuideEntry = z.infer<typeof guideEntrySchema>;

export const guideSchema = z.object({
  /** In the source's order. `null`: never obtained. `[]`: the source knows nothing nearby. */
  items: z.array(guideEntrySchema).nullable(),
  /** With `pending` or `failed`, `items` is the last copy. `unset`: the operator has named no source. */
  status: z.enum(['current', 'pending', 'failed', 'unset']),
  /** When the source returned `items`. */
  asOf: z.string().nullable(),
  /** The source's name, to be shown with its entries. */
  credit: z.string().nullable(),
  /** The cache lifetime. With 0, a client must not store the guide. */
  cacheMinutes: z.number(),
});
export type Guide = z.infer<typeof guideSchema>;
