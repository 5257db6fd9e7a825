import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { QueryView } from '../../components/data';
import { useWorkshop } from '../../hooks';
import { RoleHomeHeader, useAppNavigation } from '../../navigation';
import type { OwnerHome } from '../../services/api/generated';
import { buildOwnerAlerts } from './alerts';
import { AlertSection } from './AlertSection';
import { GettingStartedSection } from './GettingStartedSection';
import { HomeSection } from './HomeSection';
import { HomeSkeleton } from './HomeSkeleton';
import { InvoicingHeader } from './moneyHeaders';
import { StageTiles } from './StageTiles';
import { useHomeQuery } from './useHomeQuery';

function OwnerSections({ home }: { home: OwnerHome }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const alertSection = (
    <AlertSection
      title={t('home.alerts.title')}
      buildAlerts={context => buildOwnerAlerts(home, context)}
      isHiddenWhenEmpty={Boolean(home.getting_started)}
    />
  );
  if (home.getting_started) {
    return (
      <>
        {alertSection}
        <GettingStartedSection
          progress={home.getting_started}
          isTaxProfileIncomplete={home.is_tax_profile_incomplete}
        />
      </>
    );
  }
  return (
    <>
      <HomeSection
        title={t('home.owner.stages')}
        onSeeAll={() => navigation.navigate('WorkOrders')}
      >
        <StageTiles orders={home.orders} />
      </HomeSection>
      {alertSection}
    </>
  );
}

export function OwnerHomeScreen(): ReactElement {
  const { name } = useWorkshop();
  const query = useHomeQuery('owner');
  const header = query.currentData?.getting_started ? (
    <RoleHomeHeader title={name} />
  ) : (
    <InvoicingHeader title={name} query={query} />
  );
  return (
    <Screen title={name} header={header} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<HomeSkeleton shape="tiles" />}>
        {home => <OwnerSections home={home} />}
      </QueryView>
    </Screen>
  );
}
