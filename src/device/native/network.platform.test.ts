import { NativeModules } from 'react-native';

// Runs the real NetInfo JavaScript over a native module that reports what Android does.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState,
};
const { createNetworkService } = require('./network');

const failRequest = () => Promise.reject(new Error('no route'));

async function observeReachability(respond, isConnected = true) {
  global.fetch = jest.fn(respond);
  getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected,
    isInternetReachable: isConnected,
  });
  const network = createNetworkService('https://miftah.example');
  const reportedValues = [];
  network.subscribeToReachability(isOnline => reportedValues.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { network, reportedValues };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('reports online when /health answers 200', async () => {
  const { reportedValues } = await observeReachability(async () => ({ status: 200 }));
  expect(reportedValues).toEqual([true]);
  expect(fetch.mock.calls).toEqual([['https://miftah.example/health', expect.anything()]]);
});

it('reports offline without a probe when the device has no network', async () => {
  const { reportedValues } = await observeReachability(failRequest, false);
  expect(reportedValues).toEqual([false]);
  expect(fetch).not.toHaveBeenCalled();
});

it('stays offline across refreshes on Wi-Fi that cannot reach the server', async () => {
  const { network, reportedValues } = await observeReachability(failRequest);
  await network.refreshReachability();
  await jest.advanceTimersByTimeAsync(0);
  expect(reportedValues).toEqual([false]);
});

it('reports offline when the probe times out', async () => {
  const { reportedValues } = await observeReachability(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await jest.advanceTimersByTimeAsync(10_000);
  expect(reportedValues).toEqual([false]);
});

it('reports online again when the server recovers', async () => {
  const { reportedValues } = await observeReachability(async () => ({ status: 503 }));
  jest.mocked(fetch).mockResolvedValue({ status: 200 });
  await jest.advanceTimersByTimeAsync(3000);
  expect(reportedValues).toEqual([false, true]);
});
