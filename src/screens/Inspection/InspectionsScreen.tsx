import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { AssignmentList } from '../Tasks/AssignmentList';

export function InspectionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspection.listTitle')} isScrollable={false}>
      <AssignmentList
        filter={{ kind: 'inspection' }}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t('inspection.emptyTitle')}
            message={t('inspection.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
