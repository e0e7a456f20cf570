/** Applying and comparing changes to a request, field by field. */
import { z } from 'zod';
import {
  requestContentSchema,
  travelRequestSchema,
  type RequestChanges,
  type RequestContent,
  type Submission,
  type TravelRequest,
} from './prearrival';

type TopLevelField = Exclude<keyof RequestContent, 'travel'>;
/** A field's dotted path, as used in `FieldErrors`. */
export type RequestField = TopLevelField | `travel.${keyof TravelRequest}`;

const TRAVEL_PREFIX = 'travel.';

export const REQUEST_FIELDS: RequestField[] = [
  ...requestContentSchema.keyof().exclude(['travel']).options,
  ...travelRequestSchema.keyof().options.map((key) => `travel.${key}` as const),
];

const fieldValueSchema = z.union([z.string(), z.number(), z.array(z.string()), z.null()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

export const fieldChangeSchema = z.object({
  field: z.enum(REQUEST_FIELDS),
  from: fieldValueSchema,
  to: fieldValueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** Returns `undefined` when `source` leaves the field out. */
export function getFieldValue(source: RequestChanges, field: RequestField): FieldValue | undefined {
  return field.startsWith(TRAVEL_PREFIX)
    ? source.travel?.[field.slice(TRAVEL_PREFIX.length) as keyof TravelRequest]
    : source[field as TopLevelField];
}

/** Lists of services are equal when they hold the same entries in any order. */
export function areValuesEqual(left: FieldValue, right: FieldValue): boolean {
  if (!Array.isArray(left) || !Array.isArray(right)) return left === right;
  return left.length === right.length && left.every((entry) => right.includes(entry));
}

/** Lists the fields to which `changes` gives a value other than the one in `content`. */
export function diffRequest(content: RequestContent, changes: RequestChanges): FieldChange[] {
  return REQUEST_FIELDS.flatMap((field) => {
    const from = getFieldValue(content, field) ?? null;
    const to = getFieldValue(changes, field);
    return to === undefined || areValuesEqual(from, to) ? [] : [{ field, from, to }];
  });
}

/** Builds the partial request that sets each listed field to its `to` value. */
export function toRequestChanges(fieldChanges: readonly Pick<FieldChange, 'field' | 'to'>[]): RequestChanges {
  const topLevel: Record<string, FieldValue> = {};
  const travel: Record<string, FieldValue> = {};
  for (const { field, to } of fieldChanges) {
    if (field.startsWith(TRAVEL_PREFIX)) travel[field.slice(TRAVEL_PREFIX.length)] = to;
    else topLevel[field] = to;
  }
  return Object.keys(travel).length > 0 ? { ...topLevel, travel } : topLevel;
}

/** Copies the request fields of `changes`, and nothing else that it holds, over `content`. */
export function applyChanges<Content extends RequestContent>(
  content: Content,
  changes: RequestChanges,
): Content {
  const effective = toRequestChanges(diffRequest(content, changes));
  return { ...content, ...effective, travel: { ...content.travel, ...effective.travel } };
}

/** Gives every optional field that `submission` leaves out its empty value. */
export function toRequestContent(submission: Submission): RequestContent {
  const { tailNumber, aircraftType, etaUtc, originIcao, crew, pax } = submission;
  const minimalContent: RequestContent = {
    tailNumber,
    aircraftType,
    etaUtc,
    originIcao,
    crew,
    pax,
    fuelType: 'none',
    fuelQty: null,
    fuelUnit: null,
    services: [],
    notes: null,
    etdUtc: null,
    nextIcao: null,
    contactName: null,
    contactPhone: null,
    contactCompany: null,
    travel: {
      hotelNights: null,
      rooms: null,
      hotelLoyaltyId: null,
      hotelLoyaltyNumber: null,
      carClass: null,
      carLoyaltyId: null,
      carLoyaltyNumber: null,
      catering: null,
    },
  };
  return applyChanges(minimalContent, submission);
}
