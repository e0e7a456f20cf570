/** Wording for what waits in the outbox. */
export const delivery = {
  pending: {
    request: 'Request not sent yet',
    amendment: 'Changes not sent yet',
    cancellation: 'Cancellation not sent yet',
  },
  pendingDetail: 'Saved on this device. It goes out when Planeside is open and online.',
  stillPending: 'Still not sent. Planeside keeps trying.',
  refused: {
    request: 'The station has not received this request',
    amendment: 'Your changes were not applied',
    cancellation: 'Not cancelled: the trip still stands',
  },
  etaPassed: 'The ETA passed before it could be sent.',
  conflict: 'The station or another device changed this trip too. Choose which values to keep.',
  theirValue: 'Current: {{value}}',
  myValue: 'Mine: {{value}}',
  useChoices: 'Use these values',
  sendNow: 'Send now',
  sending: 'Sending',
  edit: 'Edit',
  contact: 'Contact',
  discard: { request: 'Discard', amendment: 'Discard', cancellation: 'Dismiss' },
  reminderTitle: {
    request: 'Request for {{tail}} not sent',
    amendment: 'Changes for {{tail}} not sent',
    cancellation: 'Trip for {{tail}} not cancelled',
  },
  reminderBody: 'ETA {{eta}}. Open Planeside to send it, or call the station.',
};
