import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import RequestVisitScreen from '../../../src/screens/patient/RequestVisitScreen';
import { ORGANISATION, buildAppointment } from '../../support/appointments';
import { renderScreen } from '../../support/renderScreen';

// New York's clocks go forward on 14 March 2027.
const FRIDAY_SLOTS = ['14:00', '14:30', '15:00', '15:30'].map(
  time => `2027-03-12T${time}:00Z`,
);
const MONDAY_SLOT = '2027-03-15T13:00:00Z';
const APRIL_SLOT = '2027-04-02T19:00:00Z';

const pressControl = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));
const pressTime = time => pressControl('checkbox', time);
const pressSend = () => pressControl('button', 'Send request');

const listPostedBodies = sendRequest =>
  sendRequest.mock.calls
    .filter(([request]) => request.method === 'POST')
    .map(([request]) => request.data);

const renderForm = (
  responses,
  params = { initialValues: { reason: 'Knee pain' } },
) =>
  renderScreen(RequestVisitScreen, {
    params,
    responses: {
      'GET /org': ORGANISATION,
      'GET /slots': { items: [...FRIDAY_SLOTS, MONDAY_SLOT, APRIL_SLOT] },
      ...responses,
    },
  });

jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00Z') });

describe('a new request', () => {
  it('opens on the first day that has a free time', async () => {
    await renderForm();

    expect(
      await screen.findByRole('tab', { selected: true }),
    ).toHaveAccessibleName('Fri 12 March');
  });

  it('offers 9:00 AM on both sides of a daylight saving change', async () => {
    const { sendRequest } = await renderForm();

    await pressTime('9:00 AM');
    await pressControl('tab', 'Mon 15 March');
    await pressTime('9:00 AM');
    await pressSend();

    expect(listPostedBodies(sendRequest)).toEqual([
      {
        locationId: 'location-1',
        providerId: 'provider-1',
        reason: 'Knee pain',
        preferredSlots: ['2027-03-12T14:00:00Z', '2027-03-15T13:00:00Z'],
      },
    ]);
  });

  it('shows the first free day of the chosen month', async () => {
    await renderForm();

    await pressControl('button', 'Month: March 2027');
    await pressControl('radio', /April 2027/);

    expect(
      await screen.findByRole('checkbox', { name: '3:00 PM' }),
    ).toBeOnTheScreen();
  });

  it('refuses a fourth time', async () => {
    await renderForm();

    for (const time of ['9:00 AM', '9:30 AM', '10:00 AM', '10:30 AM']) {
      await pressTime(time);
    }

    expect(screen.getByText(/^You have chosen 3 times/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('renumbers the choices when one is removed', async () => {
    await renderForm();
    await pressTime('10:00 AM');
    await pressTime('9:00 AM');

    await pressControl('button', /^Remove choice 1: .* 10:00 AM/);

    expect(
      screen.getByRole('button', { name: /^Remove choice 1: .* 9:00 AM/ }),
    ).toBeOnTheScreen();
  });

  it('sends nothing without a time', async () => {
    const { sendRequest } = await renderForm();

    await pressSend();

    expect(
      await screen.findByText('Choose at least one time.'),
    ).toBeOnTheScreen();
    expect(listPostedBodies(sendRequest)).toEqual([]);
  });

  it('keeps a reason that is too long, and names the limit', async () => {
    const reason = 'a'.repeat(201);
    await renderForm();
    await userEvent.paste(
      await screen.findByLabelText('Reason for visit'),
      reason,
    );

    await pressSend();

    expect(
      await screen.findByText('Use at most 200 characters.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason for visit')).toHaveDisplayValue(
      reason,
    );
  });

  it('removes only the time that was just taken, and says so', async () => {
    const message = 'That time is not available.';
    await renderForm({
      'GET /slots': jest
        .fn()
        .mockReturnValueOnce({ items: FRIDAY_SLOTS })
        .mockReturnValue({ items: FRIDAY_SLOTS.slice(1) }),
      'POST /appointments': new ApiError('rejected', {
        status: 422,
        message,
        fields: { preferredSlots: message },
      }),
    });
    await pressTime('9:00 AM');
    await pressTime('9:30 AM');

    await pressSend();

    expect(
      await screen.findByText(/9:00 AM.* was just taken/),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Remove choice/ }),
    ).toHaveTextContent(/9:30 AM/);
  });

  it('confirms that the request was sent', async () => {
    const { device } = await renderForm({
      'POST /appointments': buildAppointment({
        status: 'Requested',
        scheduledAt: null,
      }),
    });
    await pressTime('9:00 AM');

    await pressSend();

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    expect(device.store.getState().haptics).toContain('success');
  });

  it.each([
    [
      'providers',
      { 'GET /org': { ...ORGANISATION, providers: [] } },
      "Requests aren't open yet",
    ],
    ['free times', { 'GET /slots': { items: [] } }, 'No free times'],
  ])(
    'offers a call when the clinic has no %s',
    async (_name, responses, expectedTitle) => {
      const { device } = await renderForm(responses);

      await pressControl('button', 'Call the clinic');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(device.store.getState().openedLinks).toEqual(['tel:2025550100']);
    },
  );
});

describe('rescheduling', () => {
  const params = { appointmentId: 'appointment-1' };
  const DETAIL_ROUTE = 'GET /appointments/appointment-1';
  const RESCHEDULE_ROUTE = 'POST /appointments/appointment-1/reschedule';
  const buildConflict = code =>
    new ApiError('rejected', { status: 409, code, message: 'Conflict.' });

  it("says so when the visit's provider can no longer be booked", async () => {
    await renderForm(
      { [DETAIL_ROUTE]: buildAppointment({ providerId: 'inactive' }) },
      params,
    );

    expect(
      await screen.findByText(/^Your earlier provider or location/),
    ).toBeOnTheScreen();
  });

  it('asks for a call when the server says that the cut-off has passed', async () => {
    await renderForm(
      {
        [DETAIL_ROUTE]: buildAppointment(),
        [RESCHEDULE_ROUTE]: buildConflict('past_cutoff'),
      },
      params,
    );
    await pressTime('9:00 AM');

    await pressSend();

    expect(await screen.findByText('Please call the clinic')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Call the clinic' }),
    ).toBeOnTheScreen();
  });

  it('sends the chosen time as a new request once the visit is cancelled', async () => {
    const createRequest = jest.fn(() =>
      buildAppointment({ id: 'appointment-2' }),
    );
    await renderForm(
      {
        [DETAIL_ROUTE]: jest
          .fn()
          .mockReturnValueOnce(buildAppointment())
          .mockReturnValue(
            buildAppointment({ status: 'Cancelled', version: 2 }),
          ),
        [RESCHEDULE_ROUTE]: buildConflict('version_mismatch'),
        'POST /appointments': createRequest,
      },
      params,
    );
    await pressTime('9:00 AM');
    await pressSend();
    await screen.findByText(/^Your earlier visit can't be rescheduled/);

    await pressSend();

    await screen.findByText('Request sent');
    expect(createRequest.mock.lastCall[0].data).toEqual({
      locationId: 'location-1',
      providerId: 'provider-1',
      reason: 'Check-up',
      preferredSlots: [FRIDAY_SLOTS[0]],
    });
  });

  it('sends the new version after it has reported a change to the visit', async () => {
    const { sendRequest } = await renderForm(
      {
        [DETAIL_ROUTE]: jest
          .fn()
          .mockReturnValueOnce(buildAppointment({ version: 1 }))
          .mockReturnValue(buildAppointment({ version: 2 })),
        [RESCHEDULE_ROUTE]: buildConflict('version_mismatch'),
      },
      params,
    );
    await pressTime('9:00 AM');

    await pressSend();
    await screen.findByText('Conflict.');
    await pressSend();

    expect(listPostedBodies(sendRequest)).toMatchObject([
      { expectedVersion: 1 },
      { expectedVersion: 2 },
    ]);
  });
});
