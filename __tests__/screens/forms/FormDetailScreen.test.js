import { screen } from '@testing-library/react-native';
import FormDetailScreen from '../../../src/screens/forms/FormDetailScreen';
import { pressButton } from '../../support/buttons';
import {
  QUESTIONS_OF_EVERY_TYPE,
  STAFF_CONSENT_FORM,
  buildStaffQuestionnaire,
} from '../../support/forms';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const renderDetail = (formType, form) =>
  renderScreen(FormDetailScreen, {
    user: STAFF_USER,
    params: { formType, formId: form.id },
    responses: {
      'GET /staff/questionnaires/form-1': form,
      'GET /staff/consent-forms/consent-1': form,
    },
  });

it('shows a question of every type', async () => {
  const questions = QUESTIONS_OF_EVERY_TYPE;

  await renderDetail('questionnaire', buildStaffQuestionnaire({ questions }));

  expect(await screen.findAllByText(/^A \w+ question/)).toHaveLength(
    questions.length,
  );
});

it('shows the text of a consent form', async () => {
  await renderDetail('consent', STAFF_CONSENT_FORM);

  expect(await screen.findByText('We may contact you.')).toBeOnTheScreen();
});

it.each([
  ['Retire', true, 'Retire this form?'],
  ['Restore', false, 'Restore this form?'],
])('asks before %s', async (buttonName, active, expectedTitle) => {
  await renderDetail('consent', { ...STAFF_CONSENT_FORM, active });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
