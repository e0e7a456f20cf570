/** Which number to call at a station, and the `tel:` and `mailto:` links that reach it. */
import { getOpeningStatus } from './openingHours';
import type { Contact, StationDetail } from './station';
import type { Instant } from './time';

export interface DialTarget {
  /** The number as a person reads it, with its extension. */
  display: string;
  url: string;
}

function toDialTarget(phone: string, display: string, extension: string | null): DialTarget {
  // Both platforms' dialers pause at a comma; RFC 3966's ";ext=" is misdialed on Android.
  return extension
    ? { display: `${display} ext. ${extension}`, url: `tel:${phone},${extension}` }
    : { display, url: `tel:${phone}` };
}

export function getMainNumber(contact: Contact): DialTarget {
  return toDialTarget(contact.phone, contact.phoneDisplay, contact.extension);
}

export function getAfterHoursNumber(contact: Contact): DialTarget | null {
  const { afterHoursPhone, afterHoursPhoneDisplay, afterHoursExtension } = contact;
  if (!afterHoursPhone) return null;
  return toDialTarget(afterHoursPhone, afterHoursPhoneDisplay ?? afterHoursPhone, afterHoursExtension);
}

/** The import guarantees one contact of each role. */
export function getContact(station: Pick<StationDetail, 'id' | 'contacts'>, role: Contact['role']): Contact {
  const contact = station.contacts.find((candidate) => candidate.role === role);
  if (!contact) throw new Error(`station ${station.id} has no ${role} contact`);
  return contact;
}

/** The service number, or its after-hours number while the station is known to be closed. */
export function getNumberToCall(station: StationDetail, now: Instant): DialTarget {
  const contact = getContact(station, 'service');
  const isClosed = getOpeningStatus(station, now)?.isOpen === false;
  return (isClosed ? getAfterHoursNumber(contact) : null) ?? getMainNumber(contact);
}

function encodeField(text: string): string {
  // encodeURIComponent throws on an unpaired surrogate.
  return encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd'));
}

/** Follows RFC 6068. No argument can add a recipient or a header. */
export function buildMailtoUrl(address: string, subject: string, body: string): string {
  const recipient = encodeField(address).replace('%40', '@');
  const encodedSubject = encodeField(subject.replace(/[\r\n]+/g, ' '));
  const encodedBody = encodeField(body.replace(/\r\n?|\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodedSubject}&body=${encodedBody}`;
}
