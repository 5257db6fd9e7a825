import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, RefreshControl } from 'react-native';
import {
  advanceTime,
  buildAccount,
  createFakeDeviceServices,
  FakeWebSocket,
  renderApp,
  renderScreen,
  renderWithProviders,
  startTestApp,
  TEST_TOKENS,
} from '../dev/testing';
import { getLanguage } from './i18n';
import { chooseLanguage } from './services/language';
import { startSession } from './services/session/session';

const APPROVAL_URL = 'https://miftah.test/approvals/token-1';
const EMPTY_INBOX = { 'GET /notifications': { items: [], unread_count: 0 } };

describe('back button', () => {
  function installBackButton() {
    const subscribe = jest.spyOn(BackHandler, 'addEventListener');
    return () => act(async () => subscribe.mock.calls.some(([, handleBack]) => handleBack()));
  }

  it('closes the top screen', async () => {
    const pressBack = installBackButton();
    const { getCurrentRoute } = await renderScreen('Uploads');
    await pressBack();
    expect(getCurrentRoute().name).not.toBe('Uploads');
  });

  it('is left to the system on the first screen', async () => {
    const pressBack = installBackButton();
    await renderApp();
    expect(await pressBack()).toBe(false);
  });

  it('asks before it discards a typed form', async () => {
    const pressBack = installBackButton();
    await renderScreen('CustomerForm');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Maha');
    await pressBack();
    await advanceTime(500);
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('language', () => {
  it('is stored before the right-to-left restart', async () => {
    const { store, device } = await startTestApp();
    let storedSettings;
    jest.mocked(device.locale.applyLayoutDirection).mockImplementation(async () => {
      storedSettings = await device.storage.getItem('persist:settings');
    });
    await store.dispatch(chooseLanguage('ar'));
    expect(device.locale.applyLayoutDirection).toHaveBeenLastCalledWith('rtl');
    expect(JSON.parse(JSON.parse(storedSettings).language)).toBe('ar');
  });

  it('outlasts a restart on a device in another language', async () => {
    const device = createFakeDeviceServices();
    jest.mocked(device.locale.getDeviceLocale).mockReturnValue('ar-SA');
    await (await startTestApp({ device })).store.dispatch(chooseLanguage('en'));
    await startTestApp({ device });
    expect(getLanguage()).toBe('en');
  });

  it("defaults to the device's", async () => {
    const device = createFakeDeviceServices();
    jest.mocked(device.locale.getDeviceLocale).mockReturnValue('ar-SA');
    await startTestApp({ device });
    expect(getLanguage()).toBe('ar');
  });
});

describe('approval link', () => {
  it('opens from a cold start, after sign-in', async () => {
    const device = createFakeDeviceServices();
    jest.mocked(device.links.getInitialUrl).mockResolvedValue(APPROVAL_URL);
    const routes = { 'GET /me': buildAccount({ memberships: [] }) };
    const { store, getCurrentRoute } = await renderApp({ account: null, device, routes });
    expect(getCurrentRoute().name).toBe('SignIn');

    await act(() => store.dispatch(startSession(TEST_TOKENS)));
    await advanceTime();
    expect(getCurrentRoute()).toMatchObject({ name: 'Approval', params: { token: 'token-1' } });
  });

  it('opens from a cold start while signed in', async () => {
    const device = createFakeDeviceServices();
    jest.mocked(device.links.getInitialUrl).mockResolvedValue(APPROVAL_URL);
    const { getCurrentRoute } = await renderApp({ device });
    expect(getCurrentRoute()).toMatchObject({ name: 'Approval', params: { token: 'token-1' } });
  });

  it('opens in the running app', async () => {
    const { device, getCurrentRoute } = await renderScreen('Uploads');
    act(() => device.emitUrl(APPROVAL_URL));
    await advanceTime();
    expect(getCurrentRoute()).toMatchObject({ name: 'Approval', params: { token: 'token-1' } });
  });
});

it('offers a restart when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenScreen() {
    throw new Error('render failed');
  }
  const { device } = await renderWithProviders(<BrokenScreen />);
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(device.lifecycle.restartApp).toHaveBeenCalled();
});

it('refetches a list on pull to refresh', async () => {
  const { server } = await renderScreen('Notifications', undefined, { routes: EMPTY_INBOX });
  const requestCount = server.getRequests('GET /notifications').length;
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await advanceTime();
  expect(server.getRequests('GET /notifications')).toHaveLength(requestCount + 1);
});

it('closes the live connection in the background', async () => {
  await startTestApp();
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener('background'));
  expect(FakeWebSocket.instances[0].isClosed).toBe(true);
});
