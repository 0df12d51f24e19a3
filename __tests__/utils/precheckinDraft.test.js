import { createDraft, isDraftObsolete } from '../../src/utils/precheckinDraft';

const READY = {
  version: 3,
  rescheduleCount: 0,
  allowedActions: ['precheckin'],
};
const ARRIVED = { version: 4, status: 'Arrived', allowedActions: [] };

it.each([
  ['is unchanged', {}, false],
  ['was moved by staff', { version: 4 }, false],
  ['is an older cached copy', { version: 2, allowedActions: [] }, false],
  ['was cancelled', { version: 4, allowedActions: [] }, true],
  ['was submitted', { version: 4, allowedActions: ['showBarcode'] }, true],
  ['was marked Arrived, which staff can undo', ARRIVED, false],
  [
    'was marked NoShow, which staff can undo',
    { ...ARRIVED, status: 'NoShow' },
    false,
  ],
  [
    'is Arrived after a submission',
    { ...ARRIVED, precheckinAt: '2027-01-09T14:41:00Z' },
    true,
  ],
  ['is Arrived and has closed', { ...ARRIVED, isClosed: true }, true],
  ['has closed', { allowedActions: [] }, true],
  [
    'was rescheduled and is ready again',
    { version: 5, rescheduleCount: 1 },
    true,
  ],
])(
  'decides whether the draft is obsolete when the visit %s',
  (_, changes, expected) => {
    expect(isDraftObsolete(createDraft(READY), { ...READY, ...changes })).toBe(
      expected,
    );
  },
);
