/** METARs and TAFs from a server that speaks the Aviation Weather Center's data API. */
import { SECOND_MS } from '@planeside/domain/time';
import { z } from 'zod';
import { fetchJson } from './http';

interface RawReport {
  raw: string;
  /** The time of observation or issue. */
  time: Date;
}

/** Each method resolves to the airport's latest report, or to `null` when it has none. */
export interface ReportSource {
  fetchMetar(icao: string, signal: AbortSignal): Promise<RawReport | null>;
  fetchTaf(icao: string, signal: AbortSignal): Promise<RawReport | null>;
}

/** The API's default of 1.5 hours would drop a METAR before it is stale. */
const METAR_WINDOW_HOURS = '6';

const epochSecondsSchema = z.number().transform((seconds) => new Date(seconds * SECOND_MS));

const metarSchema = z
  .object({
    icaoId: z.string(),
    rawOb: z.string(),
    obsTime: epochSecondsSchema,
    receiptTime: z.string().nullish(),
  })
  .transform(({ icaoId, rawOb, obsTime, receiptTime }) => ({
    icaoId,
    raw: rawOb,
    time: obsTime,
    receivedAt: receiptTime ?? '',
  }));

const tafSchema = z
  .object({
    icaoId: z.string(),
    rawTAF: z.string(),
    issueTime: z.iso.datetime({ offset: true }),
    dbPopTime: z.string().nullish(),
  })
  .transform(({ icaoId, rawTAF, issueTime, dbPopTime }) => ({
    icaoId,
    raw: rawTAF,
    time: new Date(issueTime),
    receivedAt: dbPopTime ?? '',
  }));

/** A correction has the time of the report that it corrects, so the later receipt breaks a tie. */
function selectLatest(reports: z.output<typeof metarSchema>[] | null, icao: string): RawReport | null {
  const [latest] = (reports ?? [])
    .filter((report) => report.icaoId === icao)
    .sort(
      (left, right) =>
        right.time.getTime() - left.time.getTime() || right.receivedAt.localeCompare(left.receivedAt),
    );
  return latest ? { raw: latest.raw.trim(), time: latest.time } : null;
}

export function createAviationWeatherSource(origin: string): ReportSource {
  return {
    async fetchMetar(icao, signal) {
      const query = { ids: icao, format: 'json', hours: METAR_WINDOW_HOURS };
      const schema = z.array(metarSchema).nullable();
      return selectLatest(await fetchJson({ url: `${origin}/api/data/metar`, query, schema, signal }), icao);
    },
    async fetchTaf(icao, signal) {
      const query = { ids: icao, format: 'json' };
      const schema = z.array(tafSchema).nullable();
      return selectLatest(await fetchJson({ url: `${origin}/api/data/taf`, query, schema, signal }), icao);
    },
  };
}
