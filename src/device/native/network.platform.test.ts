import { NativeModules } from 'react-native';

// Runs the real NetInfo JavaScript over a native module that reports a working connection.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
};
const { createNetworkService } = require('./network');

async function observeReachability(respond) {
  global.fetch = jest.fn(respond);
  const network = createNetworkService('https://miftah.example');
  await jest.advanceTimersByTimeAsync(0);
  const reportedValues = [];
  network.subscribeToReachability(isOnline => reportedValues.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return reportedValues;
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

it('reports online when /health answers 200', async () => {
  await expect(observeReachability(async () => ({ status: 200 }))).resolves.toEqual([true]);
  expect(fetch).toHaveBeenCalledWith('https://miftah.example/health', expect.anything());
});

it('reports offline on Wi-Fi that cannot reach the server', async () => {
  const reportedValues = await observeReachability(() => Promise.reject(new Error('no route')));
  expect(reportedValues).toEqual([false]);
});

it('reports online again when the server recovers', async () => {
  const reportedValues = await observeReachability(async () => ({ status: 503 }));
  jest.mocked(fetch).mockResolvedValue({ status: 200 });
  await jest.advanceTimersByTimeAsync(5000);
  expect(reportedValues).toEqual([false, true]);
});
