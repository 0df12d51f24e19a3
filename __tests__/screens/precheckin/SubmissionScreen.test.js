import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import SubmissionScreen from '../../../src/screens/precheckin/SubmissionScreen';
import { pressButton } from '../../support/buttons';
import { APPOINTMENT_PATH, findHeading } from '../../support/precheckin';
import { PROFILE } from '../../support/profile';
import {
  buildQuestion,
  buildQuestionnaire,
} from '../../support/questionnaires';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const SIGNED_AT = '2027-01-09T14:41:00Z';
const SUBMISSION = {
  id: 'submission-1',
  appointmentId: 'appointment-1',
  submittedAt: SIGNED_AT,
  voidedAt: null,
  profile: { ...PROFILE, cardBackId: 'image-1' },
  questionnaires: [
    buildQuestionnaire(
      [
        buildQuestion('Allergies'),
        buildQuestion('Flu shot', { type: 'date' }),
        buildQuestion('Notes'),
        buildQuestion('Chest pain', { type: 'yesno' }),
      ],
      {
        answers: [
          {
            questionId: 'Allergies',
            value: 'penicillin & <latex>',
            values: null,
          },
          { questionId: 'Flu shot', value: '2025-10-03', values: null },
          { questionId: 'Chest pain', value: 'yes', values: null },
        ],
        flaggedQuestionIds: ['Chest pain'],
      },
    ),
  ],
  consents: [
    {
      formId: 'form-1',
      formVersion: 2,
      title: 'Research',
      body: 'We may contact you.',
      decision: 'declined',
      decidedAt: SIGNED_AT,
    },
  ],
  signature: {
    svgPath: 'M0 0 L90 40',
    signerName: 'Siobhán O’Dell',
    signerRelationship: 'Mother',
    signedAt: SIGNED_AT,
  },
};

const renderSubmission = response =>
  renderScreen(SubmissionScreen, {
    user: STAFF_USER,
    params: { appointmentId: 'appointment-1' },
    responses: { [`GET ${APPOINTMENT_PATH}/submission`]: response },
  });

it.each([
  'penicillin & <latex>',
  'Oct 3, 2025',
  'Not answered',
  'Flagged',
  'Siobhán O’Dell (Mother)',
])('shows "%s"', async text => {
  await renderSubmission(SUBMISSION);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  ['Research: Declined', 'We may contact you.'],
  ['View back of card', 'Back of card'],
])('opens "%s" in a sheet', async (buttonName, expectedText) => {
  await renderSubmission(SUBMISSION);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists the flagged answers in one notice', async () => {
  await renderSubmission(SUBMISSION);

  await screen.findByText('1 answer to review');

  expect(screen.getAllByText('Chest pain')).toHaveLength(2);
  expect(screen.getAllByText('Allergies')).toHaveLength(1);
});

it('downloads the PDF from the staff route for staff', async () => {
  const { sendRequest } = await renderSubmission(SUBMISSION);

  await pressButton('Share PDF');

  expect(sendRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: `/staff${APPOINTMENT_PATH}/pdf` }),
  );
});

it('allows the PDF 60 s to download', async () => {
  const { sendRequest } = await renderSubmission(SUBMISSION);

  await pressButton('Share PDF');

  expect(sendRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({ timeout: 60000 }),
  );
});

it('marks a void submission and offers no PDF', async () => {
  await renderScreen(SubmissionScreen, {
    user: STAFF_USER,
    params: { submissionId: 'submission-1' },
    responses: {
      'GET /staff/submissions/submission-1': {
        ...SUBMISSION,
        voidedAt: SIGNED_AT,
      },
    },
  });

  expect(await screen.findByText('This submission is void')).toBeOnTheScreen();
  expect(screen.queryByText('Share PDF')).toBeNull();
});

it('shows the empty state for a visit without a submission', async () => {
  await renderSubmission(
    new ApiError('rejected', { status: 404, message: 'Not found.' }),
  );

  expect(await findHeading('Nothing has been submitted')).toBeOnTheScreen();
});
