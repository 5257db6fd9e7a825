import { act, screen } from '@testing-library/react-native';
import { advanceTime, FakeWebSocket, renderScreen } from '../../../dev/testing';

const JOIN_REQUEST = {
  id: 'notification-1',
  kind: 'join_requested',
  subject: 'Rami Haddad',
  is_read: false,
  created_at: '2027-01-18T08:00:00Z',
};

async function receiveNotificationOn(screenName) {
  const routes = { 'GET /notifications': { items: [], unread_count: 0 } };
  const { server } = await renderScreen(screenName, undefined, { routes });
  server.routes['GET /notifications'] = { items: [JOIN_REQUEST], unread_count: 1 };
  act(() => FakeWebSocket.instances[0].emitMessage({ type: 'change' }));
  await advanceTime(300);
  await advanceTime(500);
}

it('announces a new notification in a toast', async () => {
  await receiveNotificationOn('Uploads');
  expect(screen.getByText('Rami Haddad asks to join')).toBeOnTheScreen();
});

it('shows no toast over the list that has the notification', async () => {
  await receiveNotificationOn('Notifications');
  expect(
    screen.getAllByText('Rami Haddad asks to join', { includeHiddenElements: true }),
  ).toHaveLength(1);
});
