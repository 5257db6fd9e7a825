import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailSkeleton, Screen } from '../components';
import { QueryError, type QueryState } from '../components/data';
import { useSessionActions } from '../hooks';

interface AccountLoadingScreenProps {
  query: QueryState<unknown>;
}

/** Shown while the device has tokens but has never received the account. */
export function AccountLoadingScreen({ query }: AccountLoadingScreenProps): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const hasFailed = Boolean(query.error) && !query.isFetching;
  return (
    <Screen
      title={t('common.appName')}
      footer={hasFailed && <Button variant="text" label={t('shell.signOut')} onPress={signOut} />}
    >
      {hasFailed ? <QueryError error={query.error} onRetry={query.refetch} /> : <DetailSkeleton />}
    </Screen>
  );
}
