import type { Root } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createBrowserDeviceServices } from './device';

declare global {
  interface Window {
    /** Lets a browser test open a screen directly. */
    miftahNavigation: typeof navigationRef;
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });

export async function renderApp(root: Root, serverUrl: string): Promise<void> {
  const deviceServices = await createBrowserDeviceServices({ apiBaseUrl: serverUrl });
  // Hides inactive tabs, as on a phone.
  enableScreens();
  window.miftahNavigation = navigationRef;

  const directionProps = { dir: deviceServices.locale.getLayoutDirection() };
  root.render(
    <View style={styles.root} {...directionProps}>
      <App deviceServices={deviceServices} apiBaseUrl={serverUrl} />
      <div className="status-bar" aria-hidden />
    </View>,
  );
}
