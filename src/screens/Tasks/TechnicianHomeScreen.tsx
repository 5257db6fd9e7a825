import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, Screen, Section } from '../../components';
import { QueryView } from '../../components/data';
import { useAccount } from '../../hooks';
import { RoleHomeHeader, useAppNavigation } from '../../navigation';
import type { Assignment } from '../../services/api/generated';
import { formatNumber, joinDetails } from '../../utils';
import { useHomeQuery } from '../Home/useHomeQuery';
import { AssignmentCard } from './AssignmentCard';
import { ACTIVE_STATUSES, isTaskOpen, type ActiveStatus, type WithPending } from './taskState';
import { usePrefetchAssignments } from './usePrefetchAssignments';
import { useQueuedProgress } from './useQueuedProgress';

const SECTION_STATUSES = ['started', 'todo', 'done'] as const;

function filterByStatus<Item extends Assignment>(
  assignments: Item[],
  status: ActiveStatus,
): Item[] {
  return assignments.filter(assignment => assignment.status === status);
}

export function TechnicianHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const query = useHomeQuery('technician');
  const addQueuedProgress = useQueuedProgress();
  const home = query.currentData;
  const assignments = home?.assignments.map(addQueuedProgress) ?? [];
  usePrefetchAssignments(home?.assignments);

  function formatCount(status: ActiveStatus): string | undefined {
    if (!home) return undefined;
    const queuedChange =
      filterByStatus(assignments, status).length - filterByStatus(home.assignments, status).length;
    return formatNumber(home.counts[status] + queuedChange);
  }

  return (
    <Screen
      title={t('tasks.homeTitle')}
      onRefresh={query.refetch}
      header={
        <RoleHomeHeader
          title={t('tasks.homeTitle')}
          subtitle={joinDetails(t('common.roles.technician'), account.display_name)}
          query={query}
          stats={ACTIVE_STATUSES.map(status => ({
            label: t(`tasks.filters.${status}`),
            value: formatCount(status),
            onPress: () => navigation.navigate('Tasks', { status }),
          }))}
        />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {() => <AssignmentSections assignments={assignments} />}
      </QueryView>
    </Screen>
  );
}

function AssignmentSections({
  assignments,
}: {
  assignments: WithPending<Assignment>[];
}): ReactElement {
  const { t } = useTranslation();
  const hasDoneJob = assignments.length > 0;
  return (
    <>
      {!assignments.some(isTaskOpen) && (
        <EmptyState
          isCompact={hasDoneJob}
          icon={hasDoneJob ? 'checkmark-done-outline' : 'construct-outline'}
          tone={hasDoneJob ? 'green' : undefined}
          title={t(hasDoneJob ? 'tasks.allDoneTitle' : 'tasks.emptyTitle')}
          message={t('tasks.emptyMessage')}
        />
      )}
      {SECTION_STATUSES.map(status => {
        const items = filterByStatus(assignments, status);
        return (
          items.length > 0 && (
            <Section key={status} title={t(`tasks.sections.${status}`)}>
              {items.map(item => (
                <AssignmentCard key={item.id} assignment={item} />
              ))}
            </Section>
          )
        );
      })}
    </>
  );
}
