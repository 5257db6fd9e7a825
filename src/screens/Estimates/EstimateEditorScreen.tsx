import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Screen, showToast, useRecordDisclosure } from '../../components';
import { useZodForm } from '../../forms';
import { useSubmit, useWorkshop } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import type { EstimateOverview, NewEstimateLine } from '../../services/api/generated';
import { DeliverySheet } from './DeliverySheet';
import { findOpenEstimate, isSupplementary } from './estimateStatus';
import { LineEditor } from './lines/LineEditor';
import { buildLinesSchema, buildLineValues } from './lines/lineForm';
import { LinesDiscardGuard } from './lines/LinesDiscardGuard';
import { LiveTotals } from './lines/LiveTotals';
import { LineSuggestions } from './LineSuggestions';
import { describeEstimateOrder } from './order/describeEstimate';
import { OverviewLoader } from './OverviewLoader';
import { useEstimateDelivery, type DeliveryMethod } from './useEstimateDelivery';
import { useEstimateDraft } from './useEstimateDraft';

type NextStep = DeliveryMethod | 'recordResponse' | 'close';

interface EstimateEditorProps {
  workOrderId: string;
  estimateId?: string;
  overview: EstimateOverview;
}

function EstimateEditor({ workOrderId, estimateId, overview }: EstimateEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { minor_units } = useWorkshop();
  const deliverySheet = useRecordDisclosure<NewEstimateLine[]>();
  const { saveLines, isOutdated } = useEstimateDraft(workOrderId, overview);
  const { deliverEstimate } = useEstimateDelivery(workOrderId, overview);
  const openEstimate = findOpenEstimate(overview);
  const [initialLines] = useState(() => {
    const source = overview.items.find(({ id }) => id === estimateId) ?? openEstimate;
    return source?.lines.map(buildLineValues) ?? [];
  });
  const schema = useMemo(() => z.object({ lines: buildLinesSchema(minor_units) }), [minor_units]);
  const form = useZodForm(schema, { lines: initialLines });

  const { submit, isSubmitting } = useSubmit(
    async (lines: NewEstimateLine[], nextStep: NextStep) => {
      const draftId = await saveLines(lines);
      if (nextStep === 'recordResponse')
        return navigation.replace('RecordResponse', { workOrderId });
      if (nextStep === 'close') showToast(t('estimates.editor.draftSaved'));
      else await deliverEstimate(draftId, nextStep);
      navigation.goBack();
    },
    { form },
  );
  const submitValidatedLines = (nextStep: NextStep): void =>
    void submit(deliverySheet.record ?? [], nextStep);
  const isRevision = openEstimate?.status === 'sent' && !isSubmitting;

  return (
    <FormProvider {...form}>
      <Screen
        title={t(
          isSupplementary(overview)
            ? 'estimates.titles.supplementary'
            : 'estimates.titles.estimate',
        )}
        subtitle={describeEstimateOrder(overview)}
        actions={[
          {
            icon: 'save-outline',
            label: t('estimates.editor.saveDraft'),
            isDisabled: isSubmitting,
            onPress: form.handleSubmit(({ lines }) => submit(lines, 'close')),
          },
        ]}
        footer={
          <>
            <LiveTotals />
            <Button
              icon="paper-plane-outline"
              label={t('estimates.editor.send')}
              isLoading={isSubmitting}
              onPress={form.handleSubmit(({ lines }) => deliverySheet.open(lines))}
            />
          </>
        }
      >
        {isOutdated && <Notice tone="amber" message={t('estimates.editor.outdated')} />}
        {isRevision && <Notice tone="blue" message={t('estimates.editor.revision')} />}
        <LineEditor
          hasPackages
          renderSuggestions={(lines, addLines) => (
            <LineSuggestions overview={overview} lines={lines} addLines={addLines} />
          )}
        />
        <DeliverySheet
          {...deliverySheet.sheetProps}
          customer={overview.customer}
          onSelect={submitValidatedLines}
          onRecordResponse={() => submitValidatedLines('recordResponse')}
        />
        <LinesDiscardGuard isSubmitting={isSubmitting} />
      </Screen>
    </FormProvider>
  );
}

export function EstimateEditorScreen({ route }: RouteProps<'EstimateEditor'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OverviewLoader workOrderId={route.params.workOrderId} title={t('estimates.titles.estimate')}>
      {overview => <EstimateEditor {...route.params} overview={overview} />}
    </OverviewLoader>
  );
}
