/** How single cells are read. */
import { WEEKDAYS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { parseCountry, parseRunwayEnd, parseTimeZone } from '../../src/services/network/cells/codes';
import { parseFeet, parseFrequencyMhz, parseLongitude } from '../../src/services/network/cells/numbers';
import { parseClosingTime, parseOpeningTime } from '../../src/services/network/cells/openingTimes';
import { parsePhone } from '../../src/services/network/cells/phone';
import { parseEmail } from '../../src/services/network/cells/text';
import { parseWeekdays } from '../../src/services/network/cells/weekdays';

describe('phone numbers', () => {
  it.each([
    ['+1 201-555-0142 ext. 212', 'US', '+12015550142', '212'],
    ['(201) 555-0142 x212', 'US', '+12015550142', '212'],
    ['201.555.0142 (ext. 212)', 'US', '+12015550142', '212'],
    ['\u202a+1 201 555 0142\u202c', 'NL', '+12015550142', null],
    ['+1 242 555 0142', 'BS', '+12425550142', null],
    ['+44 (0)20 7946 0123', 'GB', '+442079460123', null],
    ['Tel: (+44) 20 7946 0123', 'GB', '+442079460123', null],
    ['0044 20 7946 0123', 'US', '+442079460123', null],
    ['07700 900123', 'GB', '+447700900123', null],
    ['(02) 5550 1234', 'AU', '+61255501234', null],
    ['255501234', 'AU', '+61255501234', null],
    ['61255501234', 'AU', '+61255501234', null],
    ['030/23125010', 'DE', '+493023125010', null],
  ])('reads %s in %s', (text, country, number, extension) => {
    expect(parsePhone(text, { station: { country } })).toMatchObject({ number, extension });
  });

  it.each([
    ['555-0142', 'US', 'cannot be dialed'],
    ['5550 1234', 'AU', 'cannot be dialed'],
    ['ask the desk', 'US', 'cannot be dialed'],
    ['1.20156E+10', 'US', 'rounded'],
    ['+49 30 23125 010/11', 'DE', 'one phone number'],
    ['4921123456', 'DE', 'could be +4921123456 or +494921123456'],
  ])('refuses %s in %s', (text, country, message) => {
    expect(() => parsePhone(text, { station: { country } })).toThrow(message);
  });
});

describe('e-mail addresses', () => {
  it.each([
    'a@fbo.example, b@fbo.example',
    'Ops <a@fbo.example>',
    'a@fbo.example?cc=b@fbo.example',
    'a@fbo.example\nb@fbo.example',
  ])('refuses %j', (text) => {
    expect(() => parseEmail(text)).toThrow('e-mail address');
  });
});

describe('opening times', () => {
  function parsePeriod(opens, closes) {
    const context = { cells: { opens, closes } };
    return `${parseOpeningTime(opens, context)}-${parseClosingTime(closes, context)}`;
  }

  it.each([
    ['6:00', '23:00:00', '06:00-23:00'],
    ['6:00:00 AM', '11 p.m.', '06:00-23:00'],
    ['12:30 am', '12:30 pm', '00:30-12:30'],
    ['noon', 'midnight', '12:00-00:00'],
    ['600', '2300', '06:00-23:00'],
    ['600', '30', '06:00-00:30'],
    ['6', '23', '06:00-23:00'],
    ['6.30', '22h45', '06:30-22:45'],
    ['0.25', '0,958333333', '06:00-23:00'],
    ['22:00', '06:00', '22:00-06:00'],
    ['0', '2400', '00:00-00:00'],
    ['00:00', '23:59', '00:00-00:00'],
    ['H24', '', '00:00-00:00'],
  ])('reads %s to %s', (opens, closes, expected) => {
    expect(parsePeriod(opens, closes)).toBe(expected);
  });

  it.each([
    ['9', '5', '05:00 or 17:00'],
    ['9 am', '5:00', '05:00 or 17:00'],
    ['600', '15', '00:15 or 15:00'],
    ['0', '1', '01:00 or 00:00'],
    ['6.5', '22', 'station-local time'],
    ['0600Z', '2200Z', 'station-local time'],
    ['06:00', '24:30', 'station-local time'],
    ['06:00', '25', 'station-local time'],
    ['06:00', '', 'station-local time'],
    ['Closed', '17:00', 'Leave it empty'],
  ])('refuses %s to %s', (opens, closes, message) => {
    expect(() => parsePeriod(opens, closes)).toThrow(message);
  });
});

describe('weekdays', () => {
  it.each([
    ['MONDAY', ['Mon']],
    ['Thurs.', ['Thu']],
    ['Mon – Wed, Fri', ['Mon', 'Tue', 'Wed', 'Fri']],
    ['Sat to Mon', ['Sat', 'Sun', 'Mon']],
    ['Sat and Sun', ['Sat', 'Sun']],
    ['Weekends', ['Sat', 'Sun']],
    ['Daily', WEEKDAYS],
  ])('reads %s', (text, expected) => {
    expect(parseWeekdays(text)).toEqual(expected);
  });

  it.each(['1', 'T', 'Holidays', 'Mon-Wed-Fri', ''])('refuses %j', (text) => {
    expect(() => parseWeekdays(text)).toThrow('Use a day');
  });
});

describe('frequencies', () => {
  it.each([
    ['127.87', 127.875],
    ['125.02', 125.025],
    ['136.97', 136.975],
    ['118.28', 118.28],
    ['119,055 MHz', 119.055],
    ['118', 118],
  ])('reads %s', (text, expected) => {
    expect(parseFrequencyMhz(text)).toBe(expected);
  });

  it.each(['117.975', '136.98', '118275', '0x78', ''])('refuses %j', (text) => {
    expect(() => parseFrequencyMhz(text)).toThrow('118.000 to 136.975');
  });
});

describe('coordinates and lengths', () => {
  it.each(['-74,06', '−74.06', '74.06° W', 'w 74.06', '-7.406E+01'])('reads the longitude %s', (text) => {
    expect(parseLongitude(text)).toBe(-74.06);
  });

  it.each(['181', '-74.06 W', '74.06 N', `74°03'36"W`, ''])('refuses the longitude %j', (text) => {
    expect(() => parseLongitude(text)).toThrow('decimal degrees');
  });

  it.each(['12467', '12,467', '12.467', '12 467 ft', '12467,0'])('reads the length %s', (text) => {
    expect(parseFeet(text)).toBe(12_467);
  });
});

describe('codes', () => {
  it.each([
    ['6l', '06L'],
    ['RWY 18 R', '18R'],
    ['h1', 'H1'],
  ])('reads the runway end %s', (text, expected) => {
    expect(parseRunwayEnd(text)).toBe(expected);
  });

  it.each([
    ['nl', 'NL'],
    ['UK', 'GB'],
  ])('reads the country %s', (text, expected) => {
    expect(parseCountry(text)).toBe(expected);
  });

  it.each([
    ['america/new york', 'America/New_York'],
    ['US/Eastern', 'America/New_York'],
    ['asia/kolkata', 'Asia/Kolkata'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
  ])('reads the time zone %s', (text, expected) => {
    expect(parseTimeZone(text)).toBe(expected);
  });

  it.each(['Europe/Schiphol', 'BST', 'EST', '+01:00'])('refuses the time zone %s', (text) => {
    expect(() => parseTimeZone(text)).toThrow('Unknown time zone');
  });
});
