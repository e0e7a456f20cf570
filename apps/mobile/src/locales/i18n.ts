/** The i18next instance. Keys are type-checked against the English resources. */
import { createInstance } from 'i18next';
import { account } from './en/account';
import { amenities } from './en/amenities';
import { common } from './en/common';
import { conditions } from './en/conditions';
import { contact } from './en/contact';
import { delivery } from './en/delivery';
import { diagram } from './en/diagram';
import { inbox } from './en/inbox';
import { local } from './en/local';
import { profile } from './en/profile';
import { prearrival } from './en/prearrival';
import { station } from './en/station';
import { stations } from './en/stations';
import { weather } from './en/weather';
import { trips } from './en/trips';

const translation = {
  // One entry for each file in `en/`.
  account,
  amenities,
  common,
  conditions,
  contact,
  delivery,
  diagram,
  inbox,
  local,
  prearrival,
  profile,
  station,
  stations,
  weather,
  trips,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

// With inline resources, initialisation is synchronous. React Native text needs no escaping.
void i18n.init({ lng: 'en', resources: { en: { translation } }, interpolation: { escapeValue: false } });
