/** A station's weather report: METAR, TAF, NOTAMs and hourly forecast. `null` always means unknown. */
import { z } from 'zod';
import { conditionsSchema, CONDITION_ELEMENTS, weatherGroupSchema } from './weatherConditions';

const runwayVisualRangeSchema = z.object({
  runway: z.string(),
  min: z.number(),
  max: z.number().nullable(),
  /** Applies to `max` when there is one. */
  bound: z.enum(['above', 'below']).nullable(),
  unit: z.enum(['m', 'ft']),
});
export type RunwayVisualRange = z.infer<typeof runwayVisualRangeSchema>;

/** Forecast conditions. An element that is not in `statedElements` is inherited from earlier conditions. */
const changeSchema = conditionsSchema.extend({ statedElements: z.array(z.enum(CONDITION_ELEMENTS)) });

const trendSchema = changeSchema.extend({
  kind: z.enum(['NOSIG', 'BECMG', 'TEMPO', 'INTER', 'FM']),
  /** From, until or at a UTC `HH:MM`. */
  times: z.array(z.object({ kind: z.enum(['FM', 'TL', 'AT']), clock: z.string() })),
});
export type Trend = z.infer<typeof trendSchema>;

const metarSchema = conditionsSchema.extend({
  observedAt: z.string().nullable(),
  isNil: z.boolean(),
  isCorrected: z.boolean(),
  windVariation: z.object({ fromDeg: z.number(), toDeg: z.number() }).nullable(),
  minimumVisibility: z.object({ distanceM: z.number(), direction: z.string().nullable() }).nullable(),
  runwayVisualRanges: z.array(runwayVisualRangeSchema),
  tempC: z.number().nullable(),
  dewPointC: z.number().nullable(),
  altimeterHpa: z.number().nullable(),
  altimeterUnit: z.enum(['hPa', 'inHg']).nullable(),
  recentWeather: z.array(weatherGroupSchema),
  trends: z.array(trendSchema),
  /** Groups before `RMK` that could not be read. */
  undecoded: z.array(z.string()),
});
export type Metar = z.infer<typeof metarSchema>;

/** `BASE`, `FM` and `BECMG` periods follow one another without gaps. The other kinds overlay them. */
const tafPeriodSchema = changeSchema.extend({
  kind: z.enum(['BASE', 'FM', 'BECMG', 'TEMPO', 'INTER', 'PROB']),
  from: z.string(),
  to: z.string(),
  /** For `BECMG`: the change takes place between `from` and this time. */
  changeEndsAt: z.string().nullable(),
  probabilityPercent: z.number().nullable(),
});
export type TafPeriod = z.infer<typeof tafPeriodSchema>;

const tafSchema = z.object({
  issuedAt: z.string().nullable(),
  validFrom: z.string().nullable(),
  validTo: z.string().nullable(),
  isNil: z.boolean(),
  isCancelled: z.boolean(),
  isAmended: z.boolean(),
  isCorrected: z.boolean(),
  /** In order of `from`. Empty when the TAF is nil, is cancelled or has no readable validity. */
  periods: z.array(tafPeriodSchema),
  temperatures: z.array(z.object({ kind: z.enum(['max', 'min']), tempC: z.number(), time: z.string() })),
  undecoded: z.array(z.string()),
});
export type Taf = z.infer<typeof tafSchema>;

const notamSchema = z.object({
  id: z.string(),
  number: z.string().nullable(),
  text: z.string(),
  validFrom: z.string().nullable(),
  /** `null` when the notice is permanent or holds until further notice. */
  validTo: z.string().nullable(),
  isPermanent: z.boolean(),
  isEndEstimated: z.boolean(),
  /** The times within its validity at which the notice applies, in the issuer's words. */
  schedule: z.string().nullable(),
  closure: z.enum(['airport', 'runway']).nullable(),
});
export type Notam = z.infer<typeof notamSchema>;

const forecastHourSchema = z.object({
  time: z.string(),
  tempC: z.number().nullable(),
  windKt: z.number().nullable(),
  windDir: z.number().nullable(),
  visibilityKm: z.number().nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const WEATHER_PARTS = ['metar', 'taf', 'notams', 'forecast'] as const;
export type WeatherPart = (typeof WEATHER_PARTS)[number];

/** With `pending` or `failed`, the part is the last copy. `unset`: the operator has named no source. */
const partStatusSchema = z.enum(['current', 'pending', 'failed', 'unset']);
export type PartStatus = z.infer<typeof partStatusSchema>;

export const weatherReportSchema = z.object({
  stationIcao: z.string(),
  metarRaw: z.string().nullable(),
  metar: metarSchema.nullable(),
  tafRaw: z.string().nullable(),
  taf: tafSchema.nullable(),
  notams: z.array(notamSchema).nullable(),
  forecast: z.array(forecastHourSchema).nullable(),
  /** When each source last answered. A `null` part with a time means that the source has no report. */
  asOf: z.record(z.enum(WEATHER_PARTS), z.string().nullable()),
  status: z.record(z.enum(WEATHER_PARTS), partStatusSchema),
  /** The oldest time in `asOf`, or the time of the response when there is none. */
  fetchedAt: z.string(),
});
export type WeatherReport = z.infer<typeof weatherReportSchema>;
