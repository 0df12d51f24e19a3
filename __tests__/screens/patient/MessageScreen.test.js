import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import MessageScreen from '../../../src/screens/patient/MessageScreen';
import { buildMessage } from '../../support/messages';
import { renderScreen } from '../../support/renderScreen';

const MESSAGE = buildMessage();
const params = { messageId: MESSAGE.id };

const renderAfterOfflineFailure = async () => {
  const getMessage = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('offline'))
    .mockResolvedValue(MESSAGE);
  await renderScreen(MessageScreen, {
    params,
    responses: { [`GET /messages/${MESSAGE.id}`]: getMessage },
  });
  await screen.findByText('This needs a connection');
};

it('shows a skeleton while an uncached message loads', async () => {
  await renderScreen(MessageScreen, { params });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('loads a failed message on Retry', async () => {
  await renderAfterOfflineFailure();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(MESSAGE.body)).toBeOnTheScreen();
});

it('loads a failed message when the connection returns', async () => {
  await renderAfterOfflineFailure();

  await act(() => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });

  expect(await screen.findByText(MESSAGE.body)).toBeOnTheScreen();
});
