/** Converts one GeoJSON feature of the FAA's NOTAM Management Service into a record. */
import type { Notam } from '@planeside/domain/weather';
import { z } from 'zod';

/** A notice as its source holds it, before cancellations, replacements and duplicates are applied. */
export interface NotamRecord extends Omit<Notam, 'closure'> {
  icaoLocation: string | null;
  /** Often the domestic code, such as `TEB`. */
  location: string | null;
  isCancellation: boolean;
  /** The number of the notice that this one cancels or replaces. */
  supersededNumber: string | null;
  cancelledAt: string | null;
}

const optionalTextSchema = z.string().nullish();

/** `null` for anything but a time, such as `PERM`. */
const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .nullable()
  .catch(null);

const notamSchema = z.object({
  id: z.string(),
  number: optionalTextSchema,
  type: optionalTextSchema,
  text: optionalTextSchema,
  schedule: optionalTextSchema,
  location: optionalTextSchema,
  icaoLocation: optionalTextSchema,
  issued: timeSchema,
  effectiveStart: timeSchema,
  effectiveEnd: optionalTextSchema,
  estimated: z.union([z.boolean(), z.string()]).nullish(),
  cancelationDate: timeSchema,
});

const translationSchema = z
  .object({
    formattedText: optionalTextSchema,
    simpleText: optionalTextSchema,
    icao_message: optionalTextSchema,
    domestic_message: optionalTextSchema,
  })
  .transform(
    (texts) => texts.formattedText ?? texts.simpleText ?? texts.icao_message ?? texts.domestic_message,
  );

const coreDataSchema = z.object({
  notam: notamSchema,
  notamTranslation: z.array(translationSchema).nullish(),
});

function toRecord({ notam, notamTranslation }: z.output<typeof coreDataSchema>): NotamRecord {
  const texts = [notam.text, ...(notamTranslation ?? [])].filter((text) => text?.trim());
  // The fields omit some facts that the full message states, so every form of the text is searched.
  const fullText = texts.join('\n');
  const [, action, supersededNumber] =
    /^\(?\S*\d\/\d+ NOTAM([RC])\b(?: +(\S*\d\/\d+))?/m.exec(fullText) ?? [];
  const end = notam.effectiveEnd ?? '';
  return {
    id: notam.id,
    number: notam.number ?? null,
    text: texts[0] ?? '',
    validFrom: notam.effectiveStart ?? notam.issued,
    validTo: timeSchema.parse(end.replace(/ ?EST$/, '')),
    isPermanent: end === 'PERM',
    isEndEstimated:
      String(notam.estimated) === 'true' || end.endsWith('EST') || /(C\) ?|\d-)\d{10} ?EST\b/.test(fullText),
    schedule:
      notam.schedule?.trim() || (/\bC\) ?\w+(?: EST)?\s+D\)([^)]+)\sE\)/.exec(fullText)?.[1]?.trim() ?? null),
    icaoLocation: notam.icaoLocation ?? null,
    location: notam.location ?? null,
    isCancellation: notam.type === 'C' || action === 'C',
    supersededNumber: supersededNumber ?? null,
    cancelledAt: notam.cancelationDate,
  };
}

export const featureSchema = z
  .object({ properties: z.object({ coreNOTAMData: coreDataSchema }) })
  .transform(({ properties }) => toRecord(properties.coreNOTAMData));
