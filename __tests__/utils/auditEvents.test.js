import { mergeRepeatedViews } from '../../src/utils/auditEvents';

const VIEW = {
  action: 'viewed',
  actorName: 'Rosa Ibarra',
  actorRole: 'staff',
  resource: 'appointment',
  resourceId: 'appointment-1',
  occurredAt: '2027-01-11T15:30:00Z',
};

it('merges consecutive views into the latest one', () => {
  const earlierView = { ...VIEW, occurredAt: '2027-01-11T15:20:00Z' };

  expect(mergeRepeatedViews([VIEW, earlierView])).toEqual([
    { ...VIEW, repeatCount: 2 },
  ]);
});

it.each([
  { actorName: 'Owen Whitlock' },
  { resourceId: 'appointment-2' },
  { occurredAt: '2027-01-11T15:19:59Z' },
])('keeps a view with %j separate', fields => {
  expect(mergeRepeatedViews([VIEW, { ...VIEW, ...fields }])).toHaveLength(2);
});

it('never merges changes', () => {
  const change = { ...VIEW, action: 'changed' };

  expect(mergeRepeatedViews([change, change])).toHaveLength(2);
});
