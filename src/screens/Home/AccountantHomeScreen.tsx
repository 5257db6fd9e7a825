import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { QueryView } from '../../components/data';
import { buildAccountantAlerts } from './alerts';
import { AlertSection } from './AlertSection';
import { CollectionsCard } from './CollectionsCard';
import { HomeSkeleton } from './HomeSkeleton';
import { PaymentMethodsHeader } from './moneyHeaders';
import { useHomeQuery } from './useHomeQuery';

export function AccountantHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHomeQuery('accountant');
  const title = t('home.accountant.title');
  return (
    <Screen
      title={title}
      header={<PaymentMethodsHeader title={title} home={query.currentData} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<HomeSkeleton shape="chart" />}>
        {home => (
          <>
            <CollectionsCard collections={home.recent_collections} />
            <AlertSection
              title={t('home.accountant.followUp')}
              buildAlerts={context => buildAccountantAlerts(home, context)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
