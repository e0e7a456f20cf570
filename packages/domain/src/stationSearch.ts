/** The station search rule, used on the device and by `GET /stations?q=`. */
import type { Station } from './station';

type SearchableStation = Pick<Station, 'name' | 'city' | 'icao' | 'iata' | 'country'>;

export interface StationFilter {
  query?: string;
  /** ISO 3166-1 alpha-2. */
  country?: string | null;
}

// Letters that Unicode normalisation does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Folds case, accents, punctuation and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[øłđðıßæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\s,/()\-–—]+/g, ' ')
    .trim();
}

/** Returns a test for whether `query` is exactly a station's ICAO or IATA code. */
export function createCodeMatcher(query: string): (station: SearchableStation) => boolean {
  const code = normalizeSearchText(query).replaceAll(' ', '').toUpperCase();
  return (station) => station.icao === code || station.iata === code;
}

/**
 * Indexes `stations` once and returns the search function. Results list an exact ICAO or IATA code
 * first, then word prefixes, then other matches, each group in the order of `stations`.
 */
export function createStationSearch<Item extends SearchableStation>(stations: readonly Item[]) {
  const entries = stations.map((station) => ({
    station,
    text: ` ${normalizeSearchText(`${station.icao} ${station.iata ?? ''} ${station.name} ${station.city}`)}`,
  }));

  return function searchStations({ query = '', country }: StationFilter): Item[] {
    const terms = normalizeSearchText(query).split(' ');
    const hasExactCode = createCodeMatcher(query);
    const exactMatches: Item[] = [];
    const prefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    for (const { station, text } of entries) {
      if (country && station.country !== country) continue;
      if (hasExactCode(station)) exactMatches.push(station);
      else if (terms.every((term) => text.includes(` ${term}`))) prefixMatches.push(station);
      else if (terms.every((term) => text.includes(term))) otherMatches.push(station);
    }
    return [...exactMatches, ...prefixMatches, ...otherMatches];
  };
}
