import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  EmptyState,
  Notice,
  Screen,
  useDisclosure,
  useRecordDisclosure,
} from '../../components';
import { QueryScreen } from '../../components/data';
import { useQueuedWrites, useSubmit } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { useGetInspectionQuery, type Inspection } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';
import { isOrderOpen } from '../WorkOrders/orderState';
import { FindingSheet } from './FindingSheet';
import { FinishSheet } from './FinishSheet';
import { buildRows } from './inspectionRows';
import { InspectionSections } from './InspectionSections';
import { RatingCounts } from './RatingCounts';
import { useInspectionWrites } from './useInspectionWrites';

export function InspectionScreen({ route }: RouteProps<'Inspection'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetInspectionQuery({ id: route.params.workOrderId });
  return (
    <QueryScreen title={t('inspection.title')} query={query}>
      {inspection =>
        isOrderOpen(inspection) ? (
          <OpenInspection inspection={inspection} onRefresh={query.refetch} />
        ) : (
          <Screen title={t('inspection.title')}>
            <EmptyState
              icon="lock-closed-outline"
              tone="gray"
              title={t('inspection.closedTitle')}
              message={t('inspection.closedMessage')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function OpenInspection({
  inspection,
  onRefresh,
}: {
  inspection: Inspection;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { work_order_id: workOrderId, complaint } = inspection;
  const queuedWrites = useQueuedWrites('inspection', workOrderId);
  const writes = useInspectionWrites(inspection);
  const menu = useDisclosure();
  const findingSheet = useDisclosure();
  const finishSheet = useRecordDisclosure<number>();

  const rows = buildRows(inspection, queuedWrites);
  const unratedRows = rows.filter(row => !row.rating);
  const progress = { current: rows.length - unratedRows.length, total: rows.length };
  const isFinished =
    Boolean(inspection.finished_at) ||
    queuedWrites.some(({ summary, refusal }) => summary.isFinished && !refusal);
  const finish = useSubmit(
    async (unratedRating?: 'ok') => {
      if (unratedRating) await writes.rateRows(unratedRows, unratedRating);
      await writes.finish();
      navigation.goBack();
    },
    { successMessage: t('inspection.finished') },
  );
  const findingAction = {
    icon: 'add',
    label: t('inspection.addFinding'),
    onPress: findingSheet.open,
  } as const;

  return (
    <Screen
      title={t('inspection.title')}
      subtitle={joinDetails(
        t('inspection.checkedCount', progress),
        formatVehicleTitle(inspection.vehicle),
      )}
      progress={progress}
      actions={[
        { icon: 'ellipsis-horizontal', label: t('common.actions.more'), onPress: menu.open },
      ]}
      onRefresh={onRefresh}
      footer={
        isFinished ? (
          <Button label={t('common.actions.done')} onPress={navigation.goBack} />
        ) : (
          <Button
            label={t('inspection.finish')}
            isDisabled={progress.current === 0}
            isLoading={finish.isSubmitting}
            onPress={() =>
              unratedRows.length > 0 ? finishSheet.open(unratedRows.length) : finish.submit()
            }
          />
        )
      }
    >
      <RatingCounts rows={rows} />
      {queuedWrites.some(write => write.refusal) && (
        <Notice
          tone="red"
          message={t('inspection.refused')}
          action={{ label: t('inspection.review'), onPress: () => navigation.navigate('Uploads') }}
        />
      )}
      {complaint ? (
        <Notice icon="chatbubble-outline" message={t('workOrders.complaintQuote', { complaint })} />
      ) : null}
      <InspectionSections workOrderId={workOrderId} rows={rows} writes={writes} />
      <Button {...findingAction} variant="outline" />

      <ActionSheet
        {...menu.sheetProps}
        title={t('inspection.title')}
        actions={[
          unratedRows.length > 0 && {
            icon: 'checkmark-done-outline',
            label: t('inspection.markAllOk'),
            onPress: () => writes.rateRows(unratedRows, 'ok'),
          },
          findingAction,
          {
            icon: 'document-text-outline',
            label: t('inspection.openOrder'),
            onPress: () => navigation.navigate('WorkOrderDetail', { workOrderId }),
          },
        ]}
      />
      <FindingSheet {...findingSheet.sheetProps} rateRows={writes.rateRows} />
      <FinishSheet
        {...finishSheet.sheetProps}
        unratedCount={finishSheet.record ?? 0}
        onFinish={finish.submit}
      />
    </Screen>
  );
}
