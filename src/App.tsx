import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppProviders } from './AppProviders';
import { Gradient } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppRuntime, type AppEnvironment } from './redux/store';
import { startApp } from './services/startApp';

export default function App(environment: AppEnvironment): ReactElement {
  const [runtime] = useState(() => createAppRuntime(environment));
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const start = startApp(runtime).finally(() => setIsStarted(true));
    return () => void start.then(stopApp => stopApp());
  }, [runtime]);

  if (!isStarted) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Gradient kind="header" />
      </View>
    );
  }
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}
