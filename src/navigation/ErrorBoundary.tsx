import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';
import { useDeviceServices } from '../device';

function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  const { lifecycle } = useDeviceServices();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="construct-outline"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        action={{
          label: t('shell.crash.restart'),
          icon: 'refresh',
          onPress: () => void lifecycle.restartApp(),
        }}
      />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  onError(): void;
}

/** Offers a restart in place of a screen that threw while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasError ? <CrashScreen /> : this.props.children;
  }
}
