/** Wording of Station Detail's Services tab. */
export const amenities = {
  request: 'Request',
  emptyTitle: 'No services listed',
  emptyText: 'The station can tell you what it offers.',
  contact: 'Contact the station',
};
