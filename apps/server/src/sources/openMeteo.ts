/** The hourly forecast from a server that speaks Open-Meteo's forecast API. */
import type { Coordinates } from '@planeside/domain/geo';
import { SECOND_MS } from '@planeside/domain/time';
import type { ForecastHour } from '@planeside/domain/weather';
import { z } from 'zod';
import { fetchJson, SourceError } from './http';

export interface ForecastSource {
  fetchForecast(position: Coordinates, signal: AbortSignal): Promise<ForecastHour[]>;
}

/** One more than the app shows, so that 24 remain at the end of the cache lifetime. */
const FORECAST_HOURS = '25';

const EXPECTED_UNIT_BY_VARIABLE = {
  temperature_2m: '°C',
  wind_speed_10m: 'kn',
  wind_direction_10m: '°',
  visibility: 'm',
};

const responseSchema = z.object({
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.object({ time: z.array(z.number()).min(1) }).catchall(z.array(z.number().nullable())),
});

export function createOpenMeteoSource(origin: string, apiKey: string | undefined): ForecastSource {
  const url = `${origin}/v1/forecast`;
  return {
    async fetchForecast({ lat, lng }, signal) {
      const query = {
        latitude: String(lat),
        longitude: String(lng),
        hourly: Object.keys(EXPECTED_UNIT_BY_VARIABLE).join(','),
        wind_speed_unit: 'kn',
        timeformat: 'unixtime',
        forecast_hours: FORECAST_HOURS,
        ...(apiKey && { apikey: apiKey }),
      };
      const { hourly, hourly_units: units } = await fetchJson({ url, query, schema: responseSchema, signal });

      for (const [variable, expectedUnit] of Object.entries(EXPECTED_UNIT_BY_VARIABLE)) {
        const hasValues = hourly[variable]?.some((value) => value !== null);
        if (hasValues && units[variable] !== expectedUnit) {
          throw new SourceError(`${url} returned ${variable} in a unit other than ${expectedUnit}`);
        }
      }

      return hourly.time.map((seconds, index) => {
        const visibilityM = hourly.visibility?.[index] ?? null;
        return {
          time: new Date(seconds * SECOND_MS).toISOString(),
          tempC: hourly.temperature_2m?.[index] ?? null,
          windKt: hourly.wind_speed_10m?.[index] ?? null,
          windDir: hourly.wind_direction_10m?.[index] ?? null,
          visibilityKm: visibilityM === null ? null : visibilityM / 1000,
        };
      });
    },
  };
}
