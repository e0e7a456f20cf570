import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildContact, buildStation } from '../../../test/support/fixtures';
import { buildMailtoUrl, getMainNumber, getNumberToCall } from '../src/contactLinks';

describe('numbers', () => {
  const openingPeriods = [{ day: 'Fri', opens: '06:00', closes: '22:00' }];
  const contactWithAfterHours = buildContact({ afterHoursPhone: '+12015550199' });

  it('show an extension and dial it after a pause', () => {
    expect(getMainNumber(buildContact({ extension: '212' }))).toEqual({
      display: '+1 201 555 0142 ext. 212',
      url: 'tel:+12015550142,212',
    });
  });

  it.each([
    ['the service number while open', contactWithAfterHours, '2027-01-08T15:00Z', 'tel:+12015550142'],
    ['the after-hours number while closed', contactWithAfterHours, '2027-01-08T07:00Z', 'tel:+12015550199'],
    [
      'the service number while closed when there is no other',
      buildContact(),
      '2027-01-08T07:00Z',
      'tel:+12015550142',
    ],
  ])('give %s', (_case, contact, now, expectedUrl) => {
    expect(getNumberToCall(buildStation({ openingPeriods, contacts: [contact] }), now).url).toBe(expectedUrl);
  });
});

describe('mail links', () => {
  it('encode spaces, reserved characters, accents and line breaks once', () => {
    expect(buildMailtoUrl('ops@fbo.example', 'fuel & GPU?', 'Zürich\n100%')).toBe(
      'mailto:ops@fbo.example?subject=fuel%20%26%20GPU%3F&body=Z%C3%BCrich%0D%0A100%25',
    );
  });

  it('let an address add no recipient or header', () => {
    expect(buildMailtoUrl('a@fbo.example,b@x.example?cc=c', '', '')).toBe(
      'mailto:a@fbo.example%2Cb%40x.example%3Fcc%3Dc?subject=&body=',
    );
  });

  it('replace half an emoji instead of throwing', () => {
    expect(buildMailtoUrl('a@fbo.example', '\ud83d', '')).toContain('subject=%EF%BF%BD&');
  });

  it('carry any subject and body intact, as exactly two fields', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('&bcc=x@y.example', '\r\nCc: x', '\n', '+', '%20', '#', '?'),
    );
    const text = fc.array(fragment).map((fragments) => fragments.join(''));
    const property = fc.property(text, text, (subject, body) => {
      const url = new URL(buildMailtoUrl('ops@fbo.example', subject, body));
      expect([url.pathname, url.hash, url.search.includes('+')]).toEqual(['ops@fbo.example', '', false]);
      expect([...url.searchParams]).toEqual([
        ['subject', subject.replace(/[\r\n]+/g, ' ')],
        ['body', body.split(/\r\n|\r|\n/).join('\r\n')],
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
