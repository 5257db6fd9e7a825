import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTranslateError } from '../../hooks';
import { toApiError } from '../../services/api/errors';
import { EmptyState, ErrorState } from '../feedback/EmptyState';

interface QueryErrorProps {
  error: unknown;
  onRetry(): unknown;
  isCompact?: boolean;
}

export function QueryError({ error, onRetry, isCompact }: QueryErrorProps): ReactElement {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const retry = (): void => void onRetry();
  const { code } = toApiError(error);

  if (code !== 'connection_failed') {
    return (
      <ErrorState
        message={translateError(error)}
        onRetry={code === 'not_found' ? undefined : retry}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="gray"
      title={t('shell.offline.title')}
      message={t('shell.offline.message')}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: retry }}
      isCompact={isCompact}
    />
  );
}
