import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SegmentedControl } from '../../components';
import type { RouteProps } from '../../navigation';
import { AssignmentList } from './AssignmentList';
import { ACTIVE_STATUSES, type ActiveStatus } from './taskState';

export function TasksScreen({ route }: RouteProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ActiveStatus>(route.params?.status ?? 'todo');
  const options = ACTIVE_STATUSES.map(value => ({ value, label: t(`tasks.filters.${value}`) }));
  return (
    <Screen
      title={t('tasks.listTitle')}
      toolbar={<SegmentedControl options={options} value={status} onChange={setStatus} />}
      isScrollable={false}
    >
      <AssignmentList
        filter={{ status }}
        empty={
          <EmptyState
            icon="construct-outline"
            title={t(`tasks.emptyTitles.${status}`)}
            message={t('tasks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
