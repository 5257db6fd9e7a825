import { NativeModules } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8080;

/**
 * Returns `configuredUrl` without a trailing slash. A development build without one uses the host
 * from which Metro served the bundle.
 */
export function resolveServerUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  if (!bundleUrl.startsWith('http')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the bundle was built');
  }
  return `http://${new URL(bundleUrl).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
