import { createI18n } from '../../src/locales';
import { parseCoordinates } from '../../src/utils/coordinates';
import { toBusinessInstant } from '../../src/utils/dates';
import { createFormatters } from '../../src/utils/formatters';

function getFormatters(language) {
  return createFormatters(language, createI18n(language).t);
}

afterEach(() => jest.restoreAllMocks());

describe('dates', () => {
  it('shows a late visit on its Spanish day to a phone in London', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);

    expect(getFormatters('en').formatDateTime('2027-08-01T22:30:00Z', 'full')).toMatch(
      /^Monday,? 2 August, 00:30 Spanish time$/,
    );
  });

  it('does not name the zone to a phone on Spanish time', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);

    expect(getFormatters('en').formatTime('2027-08-01T22:30:00Z')).toBe('00:30');
  });

  it('shows a calendar date unchanged', () => {
    expect(getFormatters('en').formatDate('2024-03-01', 'medium')).toBe('1 Mar 2024');
  });

  it.each([
    ['2027-03-22', '2027-03-22T08:00:00.000Z'],
    ['2027-03-28', '2027-03-28T07:00:00.000Z'],
    ['2027-10-31', '2027-10-31T08:00:00.000Z'],
  ])('converts 09:00 in Spain on %s to %s', (date, expectedInstant) => {
    expect(toBusinessInstant(date, '09:00')).toBe(expectedInstant);
  });
});

describe('amounts', () => {
  it.each([
    ['en', '€1,234.50'],
    ['de', '1.234,50\u00a0€'],
  ])('formats cents in %s', (language, expectedText) => {
    expect(getFormatters(language).formatCents(123450)).toBe(expectedText);
  });

  it('keeps the decimals of a from price that has cents', () => {
    expect(getFormatters('en').formatPrice(7550)).toBe('€75.50');
  });
});

describe('parseCoordinates', () => {
  it.each([
    '36.5957, -4.6373',
    ' (36.5957,-4.6373) ',
    '36,5957; -4,6373',
    '36,5957, −4,6373',
    '36.5957 -4.6373',
    '36.5957° N, 4.6373° W',
    `36°35'44.5"N 4°38'14.3"W`,
    'geo:36.5957,-4.6373?z=17',
    'https://www.google.com/maps/@36.5957,-4.6373,17z',
    'https://www.google.com/maps/place/Villa/@36.1,-4.1,12z/data=!3d36.5957!4d-4.6373',
    'https://www.google.com/maps/search/?api=1&query=36.5957%2C-4.6373',
    'https://maps.apple.com/?ll=36.5957,-4.6373&q=Villa',
    'https://www.openstreetmap.org/#map=17/36.5957/-4.6373',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(36.5957, 4),
      lng: expect.closeTo(-4.6373, 4),
    });
  });

  it.each(['', 'Mijas', '36.5957', '136.5, -4.6', 'https://maps.app.goo.gl/abc123'])(
    'finds none in "%s"',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});
