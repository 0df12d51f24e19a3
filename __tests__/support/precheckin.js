import { fireEvent, screen } from '@testing-library/react-native';
import PrecheckinDraftSync from '../../src/components/precheckin/PrecheckinDraftSync';
import PrecheckinScreen from '../../src/screens/precheckin/PrecheckinScreen';
import { buildAppointment } from './appointments';
import { pressButton } from './buttons';
import { PROFILE } from './profile';
import { renderScreen } from './renderScreen';

export const APPOINTMENT_PATH = '/appointments/appointment-1';
export const PRECHECKIN_PATH = `${APPOINTMENT_PATH}/precheckin`;

export const READY_APPOINTMENT = buildAppointment({
  status: 'PreCheckinReady',
  allowedActions: ['precheckin'],
});

export const SUBMITTED_APPOINTMENT = {
  ...READY_APPOINTMENT,
  status: 'PreCheckedIn',
  allowedActions: ['showBarcode'],
  checkinToken: { token: 'aB3'.padEnd(32, 'x') },
  version: 2,
};

export const SIGNATURE_STROKES = [
  Array.from({ length: 10 }, (_, index) => ({ x: index * 10, y: index })),
];

export const findHeading = name => screen.findByRole('heading', { name });

export const drawSignature = (strokes = SIGNATURE_STROKES) =>
  fireEvent(screen.getByTestId('signature-pad'), 'strokeEnd', strokes);

export const signAndContinue = async () => {
  await drawSignature();
  await pressButton('Continue');
};

const ScreenWithDrafts = props => (
  <>
    <PrecheckinDraftSync />
    <PrecheckinScreen {...props} />
  </>
);

/** The API reads `forms` on each request, so a test can change it as the clinic would. */
export const renderWizard = (forms = {}, responses = {}) =>
  renderScreen(ScreenWithDrafts, {
    params: { appointmentId: READY_APPOINTMENT.id },
    responses: {
      [`GET ${APPOINTMENT_PATH}`]: READY_APPOINTMENT,
      [`GET ${PRECHECKIN_PATH}`]: () => ({
        questionnaires: [],
        consentForms: [],
        requiresGuardian: false,
        ...forms,
      }),
      'GET /profile': PROFILE,
      ...responses,
    },
  });

/** Renders the wizard and passes its visit and profile steps. */
export const renderWizardAfterDetails = async (forms, responses) => {
  const result = await renderWizard(forms, responses);
  await pressButton('Confirm visit');
  await pressButton('Continue');
  return result;
};
