import { createClinicTime } from '../../src/utils/clinicTime';
import { groupSlotsByDate, resolveSchedule } from '../../src/utils/schedule';

describe('resolveSchedule', () => {
  const organisation = {
    locations: [
      { id: 'north', active: true },
      { id: 'south', active: true },
      { id: 'inactive', active: false },
      { id: 'unstaffed', active: true },
    ],
    providers: [
      { id: 'okafor', locationIds: ['north', 'inactive'] },
      { id: 'raman', locationIds: ['north'] },
      { id: 'marchetti', locationIds: ['south'] },
    ],
  };

  it.each([
    ['keeps a bookable choice', ['north', 'raman'], ['north', 'raman']],
    ['selects a sole provider', ['south', ''], ['south', 'marchetti']],
    [
      "clears another location's provider",
      ['north', 'marchetti'],
      ['north', ''],
    ],
    ['clears an inactive location', ['inactive', 'okafor'], ['', '']],
    ['clears a location without providers', ['unstaffed', ''], ['', '']],
  ])('%s', (_name, [locationId, providerId], expectedIds) => {
    const schedule = resolveSchedule(organisation, { locationId, providerId });

    expect([schedule.locationId, schedule.providerId]).toEqual(expectedIds);
  });
});

describe('groupSlotsByDate', () => {
  it("splits at the clinic's midnight on a 23-hour day", () => {
    const clinicTime = createClinicTime('America/New_York', 'Asia/Tokyo');
    const slots = [
      '2027-03-14T04:30:00Z',
      '2027-03-14T05:00:00Z',
      '2027-03-15T03:30:00Z',
      '2027-03-15T04:00:00Z',
    ];

    expect(groupSlotsByDate(slots, clinicTime)).toEqual([
      { date: '2027-03-13', slots: [slots[0]] },
      { date: '2027-03-14', slots: [slots[1], slots[2]] },
      { date: '2027-03-15', slots: [slots[3]] },
    ]);
  });
});
