/** Invented NOTAMs, dated around the current day, in the wire format of the FAA's NOTAM service. */
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { roundDown } from './reportTimes';
import { isUsAirport, type SampleAirport } from './sampleAirports';

interface SampleNotice {
  text: string;
  /** Days from the start of the current UTC day. */
  startDay: number;
  endDay: number | 'PERM';
  schedule?: string;
  estimated?: 'true';
}

function listSampleNotices({ runways }: SampleAirport): SampleNotice[] {
  const [firstRunway = '09/27'] = runways;
  const lastRunway = runways.at(-1) ?? firstRunway;
  const [runwayEnd] = lastRunway.split('/');
  return [
    { text: 'TWY B BTN TWY B2 AND TWY B4 CLSD', startDay: -2, endDay: 9 },
    { text: `RWY ${firstRunway} CLSD DUE WIP`, startDay: -3, endDay: 6, schedule: 'DAILY 2200-0500' },
    { text: `ILS RWY ${runwayEnd} GP U/S`, startDay: -12, endDay: 14, estimated: 'true' },
    { text: 'OBST CRANE 1.2NM NE OF ARP 215FT AGL FLAGGED AND LGTD', startDay: -40, endDay: 'PERM' },
    { text: `RWY ${lastRunway} CLSD EXC TAX`, startDay: 2, endDay: 2.25 },
    { text: `RWY ${runwayEnd} PAPI U/S`, startDay: 4, endDay: 5 },
    {
      text: [
        'GENERAL AVIATION APRON RESURFACING IN THREE STAGES.',
        'STAGE 1: STANDS 1 TO 6 NOT AVBL. ENTER AND LEAVE VIA TWY G ONLY.',
        'STAGE 2: STANDS 7 TO 12 NOT AVBL. ACFT WITH WINGSPAN ABV 79FT TO BE TOWED.',
        'STAGE 3: TXL CL MARKINGS REMOVED. FOLLOW-ME GUIDANCE MANDATORY SS-SR.',
        'PPR 24HR FM THE HANDLING AGENT FOR PRKG LONGER THAN 4HR.',
      ].join('\n'),
      startDay: -8,
      endDay: 45,
    },
  ];
}

/** A US airport's notices come twice, as at the real service: domestic and international. */
export function listSampleNotams(airport: SampleAirport, nowMs: number): object[] {
  const formatDay = (day: number) =>
    new Date(roundDown(nowMs, DAY_MS) + day * DAY_MS + 5 * HOUR_MS).toISOString();
  const [year = '', month] = new Date(nowMs).toISOString().split('-');
  return listSampleNotices(airport).flatMap(({ startDay, endDay, ...fields }, index) => {
    const international = {
      ...fields,
      id: `${airport.icao}-INTL-${index}`,
      number: `A0${410 + index * 7}/${year.slice(2)}`,
      type: 'N',
      classification: 'INTL',
      icaoLocation: airport.icao,
      effectiveStart: formatDay(startDay),
      effectiveEnd: endDay === 'PERM' ? endDay : formatDay(endDay),
    };
    const domestic = {
      ...international,
      id: `${airport.icao}-DOM-${index}`,
      number: `${month}/${110 + index * 7}`,
      classification: 'DOM',
    };
    return isUsAirport(airport) ? [international, domestic] : [international];
  });
}

export function buildNotamReply(notams: object[]) {
  const geojson = notams.map((notam) => ({ type: 'Feature', properties: { coreNOTAMData: { notam } } }));
  return { status: 'Success', data: geojson.length > 0 ? { geojson } : {} };
}
