import { fireEvent, screen } from '@testing-library/react-native';
import ConsentFormEditorScreen from '../../../src/screens/forms/ConsentFormEditorScreen';
import { pressButton } from '../../support/buttons';
import { STAFF_CONSENT_FORM } from '../../support/forms';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';
import { setUpTabletWindow } from '../../support/window';

const renderEditor = params =>
  renderScreen(ConsentFormEditorScreen, {
    user: STAFF_USER,
    params,
    responses: { 'GET /staff/consent-forms/consent-1': STAFF_CONSENT_FORM },
  });

it('opens with the published text', async () => {
  await renderEditor({ formId: STAFF_CONSENT_FORM.id });

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue(
    STAFF_CONSENT_FORM.body,
  );
});

it('does not publish an empty form', async () => {
  const { sendRequest } = await renderEditor();

  await pressButton('Publish');

  expect(await screen.findAllByText(/required/i)).toHaveLength(2);
  expect(sendRequest).not.toHaveBeenCalled();
});

describe('on a tablet', () => {
  setUpTabletWindow();

  it('previews the text as it is typed', async () => {
    await renderEditor();

    await fireEvent.changeText(screen.getByLabelText('Text'), 'Costs\nNone.');

    expect(screen.getByRole('heading', { name: 'Costs' })).toBeOnTheScreen();
  });
});
