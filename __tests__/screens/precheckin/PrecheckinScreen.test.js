import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import { HOUR_MS } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import {
  APPOINTMENT_PATH,
  PRECHECKIN_PATH,
  READY_APPOINTMENT,
  SUBMITTED_APPOINTMENT,
  findHeading,
  renderWizard,
  renderWizardAfterDetails,
  signAndContinue,
} from '../../support/precheckin';
import {
  buildConsentForm,
  buildQuestion,
  buildQuestionnaire,
} from '../../support/questionnaires';

const SUBMIT_REQUEST = `POST ${PRECHECKIN_PATH}`;

const refetchQueries = () => act(() => focusManager.onFocus());

const signAndSubmit = async () => {
  await signAndContinue();
  await pressButton('Submit pre check-in');
};

it.each([
  'Step 5 of 6',
  'Step 3: no questions for this visit.',
  'Step 4: no consent forms for this visit.',
])('shows "%s" after the details at a clinic without forms', async text => {
  await renderWizardAfterDetails();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('says that a consent form changed while it was open', async () => {
  const forms = { consentForms: [buildConsentForm('Research')] };
  await renderWizardAfterDetails(forms);

  forms.consentForms = [buildConsentForm('Research', { version: 2 })];
  await refetchQueries();

  expect(
    await screen.findByText('The clinic updated its forms'),
  ).toBeOnTheScreen();
});

it("goes one step back on Android's Back button", async () => {
  const { device } = await renderWizardAfterDetails();

  await act(() => device.pressBackButton());

  expect(await findHeading('Your details')).toBeOnTheScreen();
});

it('keeps an unsaved profile edit after Back', async () => {
  await renderWizard();
  await pressButton('Confirm visit');
  await userEvent.paste(screen.getByLabelText('City'), 'Oakland');

  await pressButton('Back');
  await pressButton('Confirm visit');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Oakland');
  expect(screen.getByText('Save and continue')).toBeOnTheScreen();
});

it('asks to confirm a visit again after staff move it', async () => {
  let appointment = READY_APPOINTMENT;
  await renderWizardAfterDetails(
    {},
    { [`GET ${APPOINTMENT_PATH}`]: () => appointment },
  );

  appointment = { ...appointment, version: 2, scheduledAt: appointment.endsAt };
  await refetchQueries();

  expect(
    await screen.findByText('The clinic changed this visit'),
  ).toBeOnTheScreen();
});

it('shows the offline state when the forms cannot load', async () => {
  await renderWizard(
    {},
    { [`GET ${PRECHECKIN_PATH}`]: new ApiError('offline') },
  );

  expect(await findHeading('This needs a connection')).toBeOnTheScreen();
});

it.each([
  ['Waiting for the clinic', { status: 'Requested' }],
  ["Pre check-in isn't open yet", { status: 'Confirmed' }],
  ['Pre check-in is already done', SUBMITTED_APPOINTMENT],
  ["You're already checked in", { status: 'Arrived' }],
  ['This visit was marked as missed', { status: 'NoShow' }],
  ['The clinic declined this request', { status: 'Declined' }],
  [
    'The time for this visit has passed',
    { closesAt: new Date(Date.now() - HOUR_MS).toISOString() },
  ],
])('shows "%s" instead of the wizard', async (title, fields) => {
  const appointment = { ...READY_APPOINTMENT, allowedActions: [], ...fields };

  await renderWizard({}, { [`GET ${APPOINTMENT_PATH}`]: appointment });

  expect(await findHeading(title)).toBeOnTheScreen();
});

describe('submitting', () => {
  it('deletes the draft', async () => {
    let appointment = READY_APPOINTMENT;
    const { device } = await renderWizardAfterDetails(
      {},
      {
        [`GET ${APPOINTMENT_PATH}`]: () => appointment,
        [SUBMIT_REQUEST]: () => (appointment = SUBMITTED_APPOINTMENT),
      },
    );
    const getStoredDrafts = () =>
      device.store.getState().cacheItems.precheckinDrafts;
    expect(getStoredDrafts()).toBeDefined();

    await signAndSubmit();

    await waitFor(() => expect(getStoredDrafts()).toBeUndefined());
  });

  it('succeeds when a refetch brings the barcode before the response', async () => {
    let appointment = READY_APPOINTMENT;
    await renderWizardAfterDetails(
      {},
      { [`GET ${APPOINTMENT_PATH}`]: () => appointment },
    );
    await signAndSubmit();

    appointment = SUBMITTED_APPOINTMENT;
    await refetchQueries();

    expect(await findHeading("You're all set")).toBeOnTheScreen();
  });

  it('offers no Retry for a timeout that follows the barcode', async () => {
    let appointment = READY_APPOINTMENT;
    let rejectRequest;
    const { onNavigate } = await renderWizardAfterDetails(
      {},
      {
        [`GET ${APPOINTMENT_PATH}`]: () => appointment,
        [SUBMIT_REQUEST]: new Promise((_, reject) => {
          rejectRequest = reject;
        }),
      },
    );
    await signAndSubmit();
    appointment = SUBMITTED_APPOINTMENT;
    await refetchQueries();
    await findHeading("You're all set");

    rejectRequest(new ApiError('timeout'));
    await waitFor(() => expect(onNavigate).toHaveBeenCalled());

    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('shows a rejection without fields on Review', async () => {
    const error = new ApiError('rejected', {
      status: 429,
      message: 'Slow down.',
    });
    await renderWizardAfterDetails({}, { [SUBMIT_REQUEST]: error });

    await signAndSubmit();

    expect(await screen.findByText('Slow down.')).toBeOnTheScreen();
  });

  it.each([
    ['signature', 'Sign with your finger'],
    ['Research', 'Consent'],
  ])('opens the step of a server error on %s', async (fieldName, heading) => {
    const fields = { [fieldName]: 'Try again.' };
    await renderWizardAfterDetails(
      { consentForms: [buildConsentForm('Research')] },
      {
        [SUBMIT_REQUEST]: new ApiError('rejected', {
          status: 422,
          message: 'Invalid.',
          fields,
        }),
      },
    );
    await pressButton('Accept');

    await signAndSubmit();

    expect(await findHeading(heading)).toBeOnTheScreen();
    expect(screen.getByText('Try again.')).toBeOnTheScreen();
  });

  it('keeps the answers and marks the new question after forms_changed', async () => {
    const question = buildQuestion('Medicines');
    const forms = { questionnaires: [buildQuestionnaire([question])] };
    await renderWizardAfterDetails(forms, {
      [SUBMIT_REQUEST]: new ApiError('rejected', {
        status: 409,
        code: 'forms_changed',
        message: 'Changed.',
      }),
    });
    await userEvent.paste(screen.getByLabelText('Medicines'), 'Metformin');
    await pressButton('Continue');
    forms.questionnaires = [
      buildQuestionnaire([question, buildQuestion('Allergies')], {
        version: 2,
      }),
    ];

    await signAndSubmit();

    expect(await screen.findAllByText('New or changed question')).toHaveLength(
      1,
    );
    expect(screen.getByLabelText('Medicines')).toHaveDisplayValue('Metformin');
  });
});
