import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, PickerSheet, type Disclosure } from '../../../components';
import { QueryError } from '../../../components/data';
import { useListServicePackagesQuery, type ServicePackage } from '../../../services/api/generated';
import { PackagesEmptyState } from './PackagesEmptyState';
import { usePackageSummary } from './usePackageSummary';

type PackagePickerProps = Disclosure['sheetProps'] & {
  onSelect(servicePackage: ServicePackage): void;
};

export function PackagePicker({ onSelect, ...sheetProps }: PackagePickerProps): ReactElement {
  const { t } = useTranslation();
  const summarizePackage = usePackageSummary();
  const { data, error, refetch } = useListServicePackagesQuery();
  const packages = data?.items ?? [];

  function selectPackage(packageId: string): void {
    const servicePackage = packages.find(({ id }) => id === packageId);
    if (servicePackage) onSelect(servicePackage);
  }

  function renderEmpty(): ReactElement | undefined {
    if (!data) return <QueryError isCompact error={error} onRetry={refetch} />;
    if (packages.length > 0) return undefined;
    return <PackagesEmptyState isCompact onLeave={sheetProps.onClose} />;
  }

  return (
    <PickerSheet
      {...sheetProps}
      title={t('estimates.packages.choose')}
      options={packages.map(servicePackage => {
        const { title, subtitle, value } = summarizePackage(servicePackage);
        return {
          value: servicePackage.id,
          label: title,
          description: subtitle,
          trailing: <AppText variant="bodyStrong">{value}</AppText>,
        };
      })}
      onSelect={selectPackage}
      isLoading={!data && !error}
      empty={renderEmpty()}
    />
  );
}
