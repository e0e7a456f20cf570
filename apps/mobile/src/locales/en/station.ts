/** Wording of Station Detail and its Overview tab. */
export const station = {
  title: 'Station',
  tabs: {
    Overview: 'Overview',
    Services: 'Services',
    Airport: 'Airport',
    Weather: 'Weather',
    Local: 'Local',
  },
  localTime: '{{time}} local',
  addFavorite: 'Add to favorites',
  removeFavorite: 'Remove from favorites',
  preArrival: 'Pre-arrival',
  retired: 'This station has left the network and takes no new requests.',
  open: 'Open',
  closed: 'Closed',
  alwaysOpen: 'Open around the clock',
  closesIn: 'Closes in {{duration}}',
  opensIn: 'Opens in {{duration}}',
  notes: 'Station notes',
};
