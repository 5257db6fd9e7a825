import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Button, Row, Screen, useDisclosure } from '../../components';
import { ConfirmWriteSheet, QueryScreen } from '../../components/data';
import { useSubmit } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useArchivePartMutation,
  useGetPartQuery,
  useRestorePartMutation,
  type Part,
} from '../../services/api/generated';
import { AdjustStockSheet } from './AdjustStockSheet';
import { PartStockCard } from './PartStockCard';
import { StockMovementList } from './StockMovementList';

export function PartDetailScreen({ route }: RouteProps<'PartDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetPartQuery({ id: route.params.partId });
  return (
    <QueryScreen title={t('parts.detail.title')} query={query}>
      {part => <PartDetail part={part} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function PartDetail({ part, onRefresh }: { part: Part; onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const adjustSheet = useDisclosure();
  const archiveSheet = useDisclosure();
  const [archivePart] = useArchivePartMutation();
  const [restorePart] = useRestorePartMutation();
  const name = getLocalizedName(part);

  const restoration = useSubmit(() => restorePart({ id: part.id }).unwrap(), {
    successMessage: t('parts.detail.restored'),
  });

  const footer = part.is_archived ? (
    <Button
      icon="refresh-outline"
      label={t('parts.detail.restore')}
      isLoading={restoration.isSubmitting}
      onPress={restoration.submit}
    />
  ) : (
    <Row>
      <Button
        variant="tinted"
        icon="cart-outline"
        label={t('parts.order')}
        onPress={() => navigation.navigate('SupplierOrderForm', { partId: part.id })}
      />
      <Button
        flex
        icon="options-outline"
        label={t('parts.adjustment.title')}
        onPress={adjustSheet.open}
      />
    </Row>
  );

  return (
    <Screen
      title={name}
      subtitle={part.sku}
      actions={[
        { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
      ]}
      footer={footer}
      isScrollable={false}
    >
      <StockMovementList part={part} header={<PartStockCard part={part} />} onRefresh={onRefresh} />
      <AdjustStockSheet {...adjustSheet.sheetProps} part={part} />
      <ActionSheet
        {...menu.sheetProps}
        title={name}
        actions={[
          {
            icon: 'create-outline',
            label: t('parts.form.editTitle'),
            onPress: () => navigation.navigate('PartForm', { partId: part.id }),
          },
          !part.is_archived && {
            icon: 'archive-outline',
            label: t('parts.detail.archive'),
            isDestructive: true,
            onPress: archiveSheet.open,
          },
        ]}
      />
      <ConfirmWriteSheet
        {...archiveSheet.sheetProps}
        title={t('parts.detail.archiveTitle', { name })}
        message={t('parts.detail.archiveMessage')}
        confirmLabel={t('parts.detail.archive')}
        isDestructive
        successMessage={t('parts.detail.archived')}
        onConfirm={() => archivePart({ id: part.id }).unwrap()}
      />
    </Screen>
  );
}
