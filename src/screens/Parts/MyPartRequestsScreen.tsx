import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { api } from '../../services/api/generated';
import { formatRelativeTime, formatVehicleTitle, joinDetails } from '../../utils';
import { PartRequestCard } from './PartRequestCard';

export function MyPartRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requests = usePagedQuery(api.endpoints.listMyPartRequests, {});

  return (
    <Screen title={t('parts.requests.myTitle')} isScrollable={false}>
      <PagedList
        query={requests}
        renderItem={request => (
          <PartRequestCard
            request={request}
            subtitle={joinDetails(
              formatVehicleTitle(request.vehicle),
              `#${request.work_order_number}`,
              formatRelativeTime(request.resolved_at ?? request.created_at),
            )}
            onPress={() =>
              navigation.navigate('WorkOrderDetail', { workOrderId: request.work_order_id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('parts.requests.empty.mine.title')}
            message={t('parts.requests.empty.mine.message')}
            action={{
              label: t('parts.requests.openJobs'),
              onPress: () => navigation.navigate('Tasks'),
            }}
          />
        }
      />
    </Screen>
  );
}
