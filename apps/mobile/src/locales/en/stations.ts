/** Wording of the Stations list and Favorites. */
export const stations = {
  search: 'Search stations',
  searchPlaceholder: 'Name, city, ICAO or IATA',
  favorites: 'Favorites',
  all: 'All stations · {{count}}',
  favorite: 'Favorite',
  noMatchTitle: 'No stations found',
  noMatchText: 'Check the spelling, or try the city or the ICAO code.',
};
