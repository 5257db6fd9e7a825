import { registerRootComponent } from 'expo';

import App from './src/App';
import { createNativeDeviceServices } from './src/device/native';
import { resolveServerUrl } from './src/device/native/serverUrl';

const apiBaseUrl = resolveServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
const deviceServices = createNativeDeviceServices(apiBaseUrl);

function PhoneApp() {
  return <App deviceServices={deviceServices} apiBaseUrl={apiBaseUrl} />;
}

registerRootComponent(PhoneApp);
