import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { QueryView } from '../../components/data';
import type { AccountantHome } from '../../services/api/generated';
import { CollectionsCard } from './CollectionsCard';
import { HomeSkeleton } from './HomeSkeleton';
import { PaymentMethodsHeader } from './moneyHeaders';
import { useHomeQuery } from './useHomeQuery';

interface CollectionsScreenProps {
  title: string;
  children(home: AccountantHome): ReactElement;
}

/** Today's collections and the week's chart, above the content that `children` renders. */
export function CollectionsScreen({ title, children }: CollectionsScreenProps): ReactElement {
  const query = useHomeQuery('accountant');
  return (
    <Screen
      title={title}
      header={<PaymentMethodsHeader title={title} query={query} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<HomeSkeleton shape="chart" />}>
        {home => (
          <>
            <CollectionsCard collections={home.recent_collections} />
            {children(home)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
