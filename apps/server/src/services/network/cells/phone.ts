/** Cells that hold a phone number, in international form or as dialed in the station's country. */
import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { CellError, DeferredCellError, type RowContext } from './cellParser';

interface Phone {
  /** E.164. */
  number: string;
  extension: string | null;
  display: string;
}

// Staging and training networks use these ranges, some of which the library's metadata omits.
const RESERVED_FOR_FICTION = /^\+(1[2-9]\d\d55501\d\d|44(1632960|7700900)\d{3})$/;

function findValidNumber(text: string, country = ''): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phone && (phone.isValid() || RESERVED_FOR_FICTION.test(phone.number)) ? phone : undefined;
}

/** Rewrites the spellings that the library's strict parser does not take. */
function normalizePhoneText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/^(tel|phone|ph)[.: ]*/i, '')
    .replace(/^\(\+/, '+(')
    .replace(/\(((?:ext|x)[a-z.: ]*\d+)\)$/i, '$1');
}

/** A spreadsheet drops both a leading + and a leading 0, and an area code can start like the country code. */
function rejectAmbiguousDigits(text: string, phone: PhoneNumber, country: string | undefined): void {
  if (!/^\d+$/.test(text) || !text.startsWith(phone.countryCallingCode)) return;
  const withPlus = findValidNumber(`+${text}`)?.number;
  const withZero = findValidNumber(`0${text}`, country)?.number;
  if (withPlus && withZero && withPlus !== withZero) {
    throw new CellError(`This could be ${withPlus} or ${withZero}. Start it with + and the country code.`);
  }
}

export function parsePhone(cellText: string, { station }: RowContext): Phone {
  const text = normalizePhoneText(cellText);
  if (/^\d[.,]\d+E\+\d+$/i.test(text)) {
    throw new CellError('The spreadsheet rounded this number. Format the column as text and type it again.');
  }
  // Where numbers vary in length, "… 010/11" would pass as one longer number.
  if (/\d{8}\//.test(text.replace(/[^\d/]/g, ''))) throw new CellError('Give one phone number only.');

  const phone = findValidNumber(text, station?.country) ?? findValidNumber(text.replace(/^00/, '+'));
  if (!phone) {
    if (!station?.country && /^[(\d]/.test(text)) throw new DeferredCellError();
    throw new CellError('This number cannot be dialed. Give one full number, such as +1 201 555 0142.');
  }
  rejectAmbiguousDigits(text, phone, station?.country);
  return {
    number: phone.number,
    extension: phone.ext ?? null,
    display: phone.formatInternational({ formatExtension: (formattedNumber) => formattedNumber }),
  };
}
