/** Icons for categories, which operators write freely, chosen by keyword. */
import { normalizeSearchText } from '@planeside/domain/stationSearch';
import type { IconName } from '../../components/ui/Icon';

type IconRule = [keywords: RegExp, icon: IconName];

const AMENITY_RULES: IconRule[] = [
  [/fuel/, 'local-gas-station'],
  [/hangar|parking/, 'warehouse'],
  [/maint|repair|technical/, 'build'],
  [/customs|immigration|security/, 'badge'],
  [/cater|food|dining/, 'restaurant'],
  [/transport|\bcars?\b|travel/, 'directions-car'],
  [/crew|pilot/, 'headset-mic'],
  [/passenger|lounge|terminal|facilit/, 'weekend'],
  [/aircraft|ramp|handling|ground/, 'flight'],
];

const PLACE_RULES: IconRule[] = [
  [/cafe|coffee|bakery/, 'local-cafe'],
  [/restaurant|dining|food|\beat/, 'restaurant'],
  [/\b(bar|pub)s?\b|nightlife/, 'local-bar'],
  [/hotel|accommodation|lodging|stay/, 'hotel'],
  [/golf/, 'golf-course'],
  [/shop|market/, 'shopping-bag'],
  [/outdoor|\bparks?\b|nature|beach/, 'park'],
  [/attraction|museum|sight|culture/, 'museum'],
  [/experience|tour|activit/, 'explore'],
];

function findIcon(rules: IconRule[], category: string): IconName | undefined {
  const text = normalizeSearchText(category);
  return rules.find(([keywords]) => keywords.test(text))?.[1];
}

export function getAmenityIcon(category: string): IconName {
  return findIcon(AMENITY_RULES, category) ?? 'room-service';
}

export function getPlaceIcon(category: string): IconName {
  return findIcon(PLACE_RULES, category) ?? 'place';
}
