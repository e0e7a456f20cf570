/** Wording of the contact cards, the contact sheet and prepared mail. */
export const contact = {
  role: { service: 'Service', sales: 'Sales' },
  call: 'Call',
  email: 'E-mail',
  callStation: 'Call station',
  emailStation: 'E-mail station',
  emailRequest: 'E-mail request',
  callLabel: 'Call {{station}} {{role}}',
  callAfterHoursLabel: 'Call {{station}} after-hours {{role}}',
  emailLabel: 'E-mail {{station}} {{role}}',
  afterHours: { service: 'After hours', sales: 'Sales, after hours' },
  contactStation: 'Contact {{station}}',
  unavailable: {
    phone: { title: 'This device cannot call', text: 'Dial this number from a phone.' },
    email: { title: 'No mail app opened', text: 'Write to this address from another app or device.' },
  },
  copyMessage: 'Copy message',
  mail: {
    stationSubject: '{{station}} ({{icao}})',
    tripSubject: '{{station}} ({{icao}}) · {{tail}} · ETA {{eta}} · Ref {{reference}}',
    greeting: 'Hello {{station}},',
    unsent: {
      request:
        'Planeside has not been able to send this request yet. The same request will follow from the app with reference {{reference}}; please treat the two as one.',
      amendment:
        'Planeside has not been able to send my changes to request {{reference}} yet. The request should read as below; the same changes will follow from the app.',
      cancellation: 'I would like to cancel request {{reference}}, shown below.',
    },
    refused: 'Planeside could not deliver the request below, with reference {{reference}}. Can you help?',
  },
};
