import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import DeleteAccountSheet from '../../../src/components/account/DeleteAccountSheet';
import LinkClinicWidget from '../../../src/components/home/LinkClinicWidget';
import DeclineRequestSheet from '../../../src/components/requestQueue/DeclineRequestSheet';
import SignInScreen from '../../../src/screens/auth/SignInScreen';
import ConsentFormEditorScreen from '../../../src/screens/forms/ConsentFormEditorScreen';
import QuestionnaireEditorScreen from '../../../src/screens/forms/QuestionnaireEditorScreen';
import MyProfileScreen from '../../../src/screens/patient/MyProfileScreen';
import RequestVisitScreen from '../../../src/screens/patient/RequestVisitScreen';
import EditProviderScreen from '../../../src/screens/staff/EditProviderScreen';
import RegisterPatientScreen from '../../../src/screens/staff/RegisterPatientScreen';
import { ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { buildStaffQuestionnaire } from '../../support/forms';
import { renderWizard } from '../../support/precheckin';
import { PROFILE } from '../../support/profile';
import { STAFF_PROVIDER } from '../../support/providers';
import { renderScreen } from '../../support/renderScreen';
import { buildStaffRequest } from '../../support/staffAppointments';
import { STAFF_USER } from '../../support/users';

jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00Z') });

const renderStaffScreen = (Screen, options) =>
  renderScreen(Screen, { user: STAFF_USER, ...options });

const renderProviderEditor = responses =>
  renderStaffScreen(EditProviderScreen, {
    params: { provider: STAFF_PROVIDER },
    responses: { 'GET /org': ORGANISATION, ...responses },
  });

const renderQuestionnaireEditor = () =>
  renderStaffScreen(QuestionnaireEditorScreen, {
    params: { formId: 'form-1' },
    responses: {
      'GET /staff/questionnaires/form-1': buildStaffQuestionnaire(),
    },
  });

const renderProfileStep = async () => {
  await renderWizard();
  await pressButton('Confirm visit');
};

const renderVisitRequest = async () => {
  await renderScreen(RequestVisitScreen, {
    responses: {
      'GET /org': ORGANISATION,
      'GET /slots': { items: ['2027-01-12T14:00:00Z'] },
    },
  });
  await userEvent.press(await screen.findByRole('checkbox'));
};

const renderProfile = () =>
  renderScreen(MyProfileScreen, { responses: { 'GET /profile': PROFILE } });

const renderDeclineSheet = () => {
  const request = buildStaffRequest();
  return renderStaffScreen(() => (
    <DeclineRequestSheet isOpen appointment={request} />
  ));
};

const startSave = async (buttonName, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
  await pressButton(buttonName);
  await screen.findByRole('button', { name: buttonName, busy: true });
};

it.each([
  ['a provider', renderProviderEditor, 'Save', { Name: 'Dr. Lee' }],
  ['the profile', renderProfile, 'Save', { City: 'Dover' }],
  [
    'the details step',
    renderProfileStep,
    'Save and continue',
    { City: 'Dover' },
  ],
  [
    'a visit request',
    renderVisitRequest,
    'Send request',
    { 'Reason for visit': 'Cough' },
  ],
  ['a questionnaire', renderQuestionnaireEditor, 'Publish', { Title: 'Sleep' }],
  [
    'a consent form',
    () => renderStaffScreen(ConsentFormEditorScreen),
    'Publish',
    { Title: 'Costs', Text: 'None.' },
  ],
  ['a decline', renderDeclineSheet, 'Decline request', { Reason: 'Full' }],
  [
    'a sign-in',
    () => renderScreen(SignInScreen, { user: null }),
    'Sign in',
    { Username: 'ada', Password: 'secret 12' },
  ],
  [
    'an invite code',
    () => renderScreen(LinkClinicWidget),
    /^Link/,
    { 'Invite code': 'ABCD2345' },
  ],
  [
    'an account deletion',
    () => renderScreen(() => <DeleteAccountSheet isOpen />),
    /^Delete/,
    { Password: 'secret 12' },
  ],
])(
  'takes no text while %s is sent',
  async (_description, renderForm, buttonName, valuesByLabel) => {
    const [[label, sentValue]] = Object.entries(valuesByLabel);
    await renderForm();
    await startSave(buttonName, valuesByLabel);

    await userEvent.paste(screen.getByLabelText(label), 'Later');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(sentValue);
  },
);

it('takes no date while a registration is checked for duplicates', async () => {
  await renderStaffScreen(RegisterPatientScreen);
  await startSave('Register patient', {
    'First name': 'Ada',
    'Last name': 'Quinlan',
    'Date of birth: Month': '3/14/1956',
  });
  const yearInput = screen.getByLabelText('Date of birth: Year');

  await userEvent.paste(yearInput, '1965');

  expect(yearInput).toHaveDisplayValue('1956');
});

it('ignores a switch during a save', async () => {
  await renderProviderEditor();
  await startSave('Save', { Name: 'Dr. Lee' });

  await userEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('switch')).toBeChecked();
});

it('leaves only Back enabled while a questionnaire is published', async () => {
  await renderQuestionnaireEditor();

  await startSave('Publish', { Title: 'Sleep' });

  expect(screen.getByRole('button', { disabled: false })).toHaveAccessibleName(
    'Back',
  );
});

it('keeps the text and takes more after a failed save', async () => {
  let rejectSave;
  await renderProviderEditor({
    'PUT /staff/providers/provider-1': new Promise((_resolve, reject) => {
      rejectSave = reject;
    }),
  });
  await startSave('Save', { Name: 'Dr. Lee' });
  rejectSave(new ApiError('timeout'));
  await screen.findByRole('button', { name: 'Save', busy: false });

  await userEvent.type(screen.getByLabelText('Name'), 'ds');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dr. Leeds');
});
