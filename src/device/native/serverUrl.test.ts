import { NativeModules } from 'react-native';

import { resolveServerUrl } from './serverUrl';

function setBundleUrl(scriptURL) {
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
}

it('uses the configured URL without its trailing slash', () => {
  expect(resolveServerUrl('https://miftah.example/')).toBe('https://miftah.example');
});

it("defaults to port 8080 on Metro's host", () => {
  setBundleUrl('http://192.168.1.20:8081/index.bundle?platform=ios');
  expect(resolveServerUrl(undefined)).toBe('http://192.168.1.20:8080');
});

it('names the missing variable in an embedded bundle', () => {
  setBundleUrl('assets://index.android.bundle');
  expect(() => resolveServerUrl(undefined)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
