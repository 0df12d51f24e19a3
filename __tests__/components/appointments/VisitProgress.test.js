import { render, screen } from '@testing-library/react-native';
import VisitProgress from '../../../src/components/appointments/VisitProgress';
import { setUpWindow } from '../../support/window';

it.each([
  ['Requested', 'Step 1 of 4: Requested'],
  ['Confirmed', 'Step 2 of 4: Confirmed'],
  ['PreCheckinReady', 'Step 3 of 4: Pre Check-in Ready'],
  ['PreCheckedIn', 'Step 3 of 4: Pre Checked-in'],
  ['Arrived', 'Step 4 of 4: Arrived'],
])('labels the status %s as "%s"', async (status, expectedLabel) => {
  await render(<VisitProgress status={status} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(expectedLabel);
});

it('renders nothing for a cancelled visit', async () => {
  await render(<VisitProgress status="Cancelled" />);

  expect(screen.queryByRole('img')).toBeNull();
});

describe.each([
  { width: 390, fontScale: 1, expectedDirection: 'row' },
  { width: 320, fontScale: 1, expectedDirection: 'column' },
  { width: 390, fontScale: 2, expectedDirection: 'column' },
])(
  'at width $width and font scale $fontScale',
  ({ expectedDirection, ...dimensions }) => {
    setUpWindow(dimensions);

    it(`lays the steps out in a ${expectedDirection}`, async () => {
      await render(<VisitProgress status="Confirmed" />);

      expect(screen.getByRole('img')).toHaveStyle({
        flexDirection: expectedDirection,
      });
    });
  },
);
