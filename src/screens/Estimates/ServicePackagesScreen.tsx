import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, List, ListRow, ListSkeleton, Screen } from '../../components';
import { QueryView } from '../../components/data';
import { useAppNavigation } from '../../navigation';
import { useListServicePackagesQuery } from '../../services/api/generated';
import { PackagesEmptyState } from './lines/PackagesEmptyState';
import { usePackageSummary } from './lines/usePackageSummary';

export function ServicePackagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summarizePackage = usePackageSummary();
  const query = useListServicePackagesQuery();
  const packages = query.currentData?.items ?? [];
  const openForm = (): void => navigation.navigate('ServicePackageForm');
  const hasPackages = packages.length > 0;

  return (
    <Screen
      title={t('estimates.packages.title')}
      floatingAction={
        hasPackages
          ? { icon: 'add', label: t('estimates.packages.add'), onPress: openForm }
          : undefined
      }
      isScrollable={false}
    >
      <List
        variant="rows"
        items={packages}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        header={
          hasPackages ? (
            <AppText variant="caption" tone="secondary">
              {t('estimates.packages.explanation')}
            </AppText>
          ) : null
        }
        empty={
          <QueryView query={query} skeleton={<ListSkeleton variant="rows" />}>
            {() => <PackagesEmptyState />}
          </QueryView>
        }
        renderItem={servicePackage => (
          <ListRow
            {...summarizePackage(servicePackage)}
            icon="albums-outline"
            tone="teal"
            onPress={() =>
              navigation.navigate('ServicePackageForm', { packageId: servicePackage.id })
            }
          />
        )}
      />
    </Screen>
  );
}
