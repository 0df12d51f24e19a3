import '../../../src/platform/native/polyfills';
import { tzName, tzOffset } from '@date-fns/tz';

it("replaces the engine's Intl.DateTimeFormat", () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

it.each([
  ['America/New_York', '2027-03-12T14:00:00Z', -300],
  ['America/New_York', '2027-03-15T13:00:00Z', -240],
  ['Europe/London', '2027-01-09T12:00:00Z', 0],
  ['Asia/Kathmandu', '2027-01-09T12:00:00Z', 345],
  ['Pacific/Tongatapu', '2027-01-09T12:00:00Z', 780],
  ['UTC', '2027-01-09T12:00:00Z', 0],
])('gives %s at %s an offset of %d minutes', (timeZone, instant, expected) => {
  expect(tzOffset(timeZone, new Date(instant))).toBeCloseTo(expected);
});

it("gives a time zone's abbreviation", () => {
  expect(
    tzName('America/New_York', new Date('2027-01-09T15:00:00Z'), 'short'),
  ).toBe('EST');
});

it.each([
  [1, 'one'],
  [2, 'other'],
])('gives %d the plural category %s', (count, expected) => {
  expect(new Intl.PluralRules('en').select(count)).toBe(expected);
});
