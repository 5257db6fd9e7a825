import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FieldError,
  Icon,
  ListRow,
  RowGroup,
  RowsSkeleton,
  Screen,
  Section,
  SkeletonGroup,
} from '../../components';
import { QueryView } from '../../components/data';
import { FormTextField, optional, textSchema, useZodForm } from '../../forms';
import { useSubmit, useWorkshop } from '../../hooks';
import { i18n } from '../../i18n';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useListServicePackagesQuery,
  useStartQuickJobMutation,
  type EstimateOverview,
  type QuickJob,
} from '../../services/api/generated';
import { calculateTotals } from '../../utils';
import { TechnicianField } from '../Tasks/TechnicianField';
import { PackagesEmptyState } from './lines/PackagesEmptyState';
import { usePackageSummary } from './lines/usePackageSummary';
import { describeEstimateOrder } from './order/describeEstimate';
import { OverviewLoader } from './OverviewLoader';
import { TotalsSummary } from './TotalsSummary';

const quickJobSchema = z.object({
  service_package_ids: z
    .array(z.string())
    .min(1, { error: () => i18n.t('estimates.quickJob.packageRequired') }),
  technician_id: optional(textSchema()),
  signer_name: textSchema(),
});

interface QuickJobFormProps {
  workOrderId: string;
  overview: EstimateOverview;
}

function QuickJobForm({ workOrderId, overview }: QuickJobFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workshop = useWorkshop();
  const summarizePackage = usePackageSummary();
  const packages = useListServicePackagesQuery();
  const [startQuickJob] = useStartQuickJobMutation();
  const form = useZodForm(quickJobSchema, {
    service_package_ids: [],
    technician_id: overview.technician_id ?? '',
    signer_name: overview.customer.name,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'service_package_ids',
  });
  const { submit, isSubmitting } = useSubmit(
    async (quickJob: QuickJob) => {
      await startQuickJob({ id: workOrderId, quickJob }).unwrap();
      navigation.popTo('WorkOrderDetail', { workOrderId });
    },
    { form, successMessage: t('estimates.quickJob.started') },
  );

  const isSelected = (id: string): boolean => field.value.includes(id);
  const togglePackage = (id: string): void =>
    field.onChange(
      isSelected(id) ? field.value.filter(otherId => otherId !== id) : [...field.value, id],
    );
  const lines = packages.data?.items.flatMap(item => (isSelected(item.id) ? item.lines : [])) ?? [];
  const totals = calculateTotals(lines, workshop.tax_rate, workshop.minor_units);

  return (
    <Screen
      title={t('estimates.quickJob.title')}
      subtitle={describeEstimateOrder(overview)}
      footer={
        <>
          <TotalsSummary totals={totals} workshop={workshop} taxRate={workshop.tax_rate} />
          {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
          <Button
            icon="flash-outline"
            label={t('estimates.quickJob.start')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(submit)}
          />
        </>
      }
    >
      <TechnicianField form={form} name="technician_id" />
      <Section title={t('estimates.packages.title')}>
        <QueryView
          isCompact
          query={packages}
          skeleton={
            <SkeletonGroup>
              <RowsSkeleton count={4} />
            </SkeletonGroup>
          }
        >
          {({ items }) =>
            items.length === 0 ? (
              <PackagesEmptyState isCompact />
            ) : (
              <RowGroup>
                {items.map(item => (
                  <ListRow
                    key={item.id}
                    {...summarizePackage(item)}
                    hasChevron={false}
                    isSelected={isSelected(item.id)}
                    trailing={
                      !isSelected(item.id) && (
                        <Icon name="ellipse-outline" size={22} tone="secondary" />
                      )
                    }
                    onPress={() => togglePackage(item.id)}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
      </Section>
      <FormTextField
        form={form}
        name="signer_name"
        kind="name"
        label={t('estimates.quickJob.approvedBy')}
      />
    </Screen>
  );
}

export function QuickJobScreen({ route }: RouteProps<'QuickJob'>): ReactElement {
  const { t } = useTranslation();
  const { workOrderId } = route.params;
  return (
    <OverviewLoader workOrderId={workOrderId} title={t('estimates.quickJob.title')}>
      {overview => <QuickJobForm workOrderId={workOrderId} overview={overview} />}
    </OverviewLoader>
  );
}
