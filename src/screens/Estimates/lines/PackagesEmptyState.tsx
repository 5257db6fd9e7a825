import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useAppNavigation, useCanOpen } from '../../../navigation';

interface PackagesEmptyStateProps {
  isCompact?: boolean;
  /** Runs before the package form opens, for example to close a sheet. */
  onLeave?(): void;
}

export function PackagesEmptyState({ isCompact, onLeave }: PackagesEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAdd = useCanOpen()('ServicePackageForm');

  function openForm(): void {
    onLeave?.();
    navigation.navigate('ServicePackageForm');
  }

  return (
    <EmptyState
      isCompact={isCompact}
      icon="albums-outline"
      title={t('estimates.packages.emptyTitle')}
      message={t(canAdd ? 'estimates.packages.emptyMessage' : 'estimates.packages.askOwner')}
      action={
        canAdd ? { icon: 'add', label: t('estimates.packages.add'), onPress: openForm } : undefined
      }
    />
  );
}
