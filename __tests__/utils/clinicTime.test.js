import { createClinicTime } from '../../src/utils/clinicTime';

const CLINIC_ZONE = 'America/New_York';
const localClinicTime = createClinicTime(CLINIC_ZONE, CLINIC_ZONE);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each(['2027-03-12T14:00:00Z', '2027-03-15T13:00:00Z'])(
  'shows %s as 9:00 AM on either side of the daylight saving change',
  instant => {
    expect(localClinicTime.formatTime(instant)).toBe('9:00 AM');
  },
);

it("adds the zone's abbreviation on a phone in another zone", () => {
  const { formatTime } = createClinicTime(CLINIC_ZONE, 'Europe/London');

  expect(formatTime('2027-01-11T15:00:00Z')).toBe('10:00 AM EST');
});

it('changes the abbreviation with daylight saving time', () => {
  const { getZoneLabel } = createClinicTime(CLINIC_ZONE, 'Europe/London');
  const instants = ['2027-03-12T14:00:00Z', '2027-03-15T13:00:00Z'];

  expect(instants.map(getZoneLabel)).toEqual(['EST', 'EDT']);
});

it.each([
  ['2027-01-09T15:00:00Z', 'Today at 10:00 AM'],
  ['2027-01-10T15:00:00Z', 'Tomorrow at 10:00 AM'],
  ['2027-01-11T15:00:00Z', 'Mon, Jan 11 at 10:00 AM'],
  ['2026-12-01T15:00:00Z', 'Dec 1, 2026 at 10:00 AM'],
])(
  "names the day of %s relative to the clinic's date",
  (instant, expectedText) => {
    expect(localClinicTime.formatVisitTime(instant)).toBe(expectedText);
  },
);

it.each([
  ['Asia/Kathmandu', '2027-01-11T18:15:00Z', 'Tue, Jan 12 at 12:00 AM'],
  ['America/St_Johns', '2027-01-13T03:29:59Z', 'Tue, Jan 12 at 11:59 PM'],
])('applies the partial-hour offset of %s', (zone, instant, expectedText) => {
  expect(createClinicTime(zone, zone).formatVisitTime(instant)).toBe(
    expectedText,
  );
});

it("converts a wall-clock time in the clinic's zone to an instant", () => {
  expect(localClinicTime.convertToInstant('2027-03-15', '09:00')).toBe(
    '2027-03-15T13:00:00.000Z',
  );
});
