/** Cells that hold a phone number, in international form or as dialed in the station's country. */
import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { CellError, type RowContext } from './cellParser';

export interface Phone {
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

export function parsePhone(cellText: string, { country }: RowContext): Phone {
  const text = normalizePhoneText(cellText);
  if (/^\d[.,]\d+E\+\d+$/i.test(text)) {
    throw new CellError('The spreadsheet rounded this number. Format the column as text and type it again.');
  }
  // Where numbers vary in length, "… 010/11" would pass as one longer number.
  if (/\d{8}\//.test(text.replace(/[^\d/]/g, ''))) throw new CellError('Give one phone number only.');

  const phone = findValidNumber(text, country) ?? findValidNumber(text.replace(/^00/, '+'));
  if (!phone) {
    throw new CellError('This number cannot be dialed. Give one full number, such as +1 201 555 0142.');
  }
  // A spreadsheet drops both a leading + and a leading 0, and some digits are valid either way.
  const internationalReading = findValidNumber(`+${text}`);
  if (
    internationalReading?.countryCallingCode === phone.countryCallingCode &&
    internationalReading.number !== phone.number
  ) {
    throw new CellError(
      `This could be ${internationalReading.number} or ${phone.number}. Start it with + and the country code.`,
    );
  }
  return {
    number: phone.number,
    extension: phone.ext ?? null,
    display: phone.formatInternational({ formatExtension: (formattedNumber) => formattedNumber }),
  };
}
