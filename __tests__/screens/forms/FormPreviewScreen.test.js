import { screen, userEvent } from '@testing-library/react-native';
import FormPreviewScreen from '../../../src/screens/forms/FormPreviewScreen';
import { buildStaffQuestionnaire } from '../../support/forms';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const renderPreview = (formType, form) =>
  renderScreen(FormPreviewScreen, {
    user: STAFF_USER,
    params: { formType, form },
  });

it.each([
  ['Mild', 0],
  ['Severe', 1],
])('after the answer %s, shows %d dependent question', async (name, count) => {
  await renderPreview('questionnaire', buildStaffQuestionnaire());

  await userEvent.press(screen.getByRole('radio', { name }));

  expect(screen.queryAllByLabelText('Where does it hurt?')).toHaveLength(count);
});

it.each([
  ['questionnaire', { title: ' ', questions: [] }],
  ['consent', { title: '', body: '' }],
])('gives an empty %s draft a title', async (formType, form) => {
  await renderPreview(formType, form);

  expect(screen.getByText('Untitled form')).toBeOnTheScreen();
});
