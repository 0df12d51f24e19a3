import { screen, userEvent } from '@testing-library/react-native';
import ActivityLogScreen from '../../../src/screens/patient/ActivityLogScreen';
import { buildInbox, buildMessage } from '../../support/messages';
import { renderScreen } from '../../support/renderScreen';

const messageId = 'message-1';
const appointmentId = 'appointment-1';

const renderInbox = (inbox, responses) =>
  renderScreen(ActivityLogScreen, {
    responses: { 'GET /messages': inbox, ...responses },
  });

const openMessage = async () =>
  userEvent.press(await screen.findByText('Before your visit'));

it('shows the empty state without messages', async () => {
  await renderInbox(buildInbox([]));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it("groups messages by the day in the clinic's time zone", async () => {
  const sentTimes = [
    '2025-03-05T05:30:00Z',
    '2025-03-05T04:30:00Z',
    '2025-03-04T15:00:00Z',
  ];
  await renderInbox(
    buildInbox(sentTimes.map(sentAt => buildMessage({ id: sentAt, sentAt }))),
  );

  const texts = await screen.findAllByText(/^Mar \d|Before your visit/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Mar 5, 2025',
    'Before your visit',
    'Mar 4, 2025',
    'Before your visit',
    'Before your visit',
  ]);
});

it("shows the server's unread count, which covers unloaded pages", async () => {
  await renderInbox(buildInbox([buildMessage()], { unreadCount: 1200 }));

  expect(await screen.findByText('1,200 unread')).toBeOnTheScreen();
});

it('renders only the rows near the screen out of 2,000', async () => {
  const messages = Array.from({ length: 2000 }, (_, index) =>
    buildMessage({ id: `message-${index}` }),
  );
  await renderInbox(buildInbox(messages));

  const rows = await screen.findAllByText('Before your visit');

  expect(rows.length).toBeLessThan(40);
});

it.each([
  ['a message about no visit', {}, 'Message', { messageId }],
  ["a message's visit", { appointmentId }, 'Visit', { appointmentId }],
  [
    'a long message with its visit',
    { appointmentId, body: 'Do not eat. '.repeat(40) },
    'Visit',
    { appointmentId, messageId },
  ],
])('opens %s', async (_description, fields, name, params) => {
  const { onNavigate } = await renderInbox(buildInbox([buildMessage(fields)]));

  await openMessage();

  expect(onNavigate.mock.lastCall[0].payload).toEqual({ name, params });
});

it('removes "New" once the server has marked the message read', async () => {
  await renderInbox(buildInbox([buildMessage()], { unreadCount: 4 }), {
    'POST /messages/message-1/read': { unreadCount: 3 },
  });

  await openMessage();

  await screen.findByText('3 unread');
  expect(screen.queryByText('New')).toBeNull();
});
