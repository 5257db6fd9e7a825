import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTranslateError } from '../../hooks';
import { toApiError } from '../../services/api/errors';
import type { Action } from '../controls/Button';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';

interface QueryErrorProps {
  error: unknown;
  onRetry(): unknown;
  isCompact?: boolean;
}

export function QueryError({ error, onRetry, isCompact }: QueryErrorProps): ReactElement {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const retryAction: Action = {
    label: t('common.actions.retry'),
    icon: 'refresh',
    onPress: () => void onRetry(),
  };

  function describeError(): EmptyStateProps {
    switch (toApiError(error).code) {
      case 'connection_failed':
        return {
          icon: 'cloud-offline-outline',
          tone: 'gray',
          title: t('shell.offline.title'),
          message: t('shell.offline.message'),
          action: retryAction,
        };
      case 'not_found':
        return {
          icon: 'document-outline',
          tone: 'gray',
          title: t('common.states.notFoundTitle'),
          message: translateError(error),
        };
      default:
        return {
          icon: 'alert-circle-outline',
          tone: 'red',
          title: t('common.states.errorTitle'),
          message: translateError(error),
          action: retryAction,
        };
    }
  }

  return <EmptyState {...describeError()} isCompact={isCompact} />;
}
