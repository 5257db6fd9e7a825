import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ConfirmSheet, Screen, useDisclosure } from '../../components';
import { BilingualField, QueryScreen } from '../../components/data';
import { optional, pickChangedFields, textSchema, useZodForm } from '../../forms';
import { useSubmit, useWorkshop } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useCreateServicePackageMutation,
  useDeleteServicePackageMutation,
  useListServicePackagesQuery,
  useUpdateServicePackageMutation,
  type ServicePackage,
  type ServicePackageInput,
} from '../../services/api/generated';
import { LineEditor } from './lines/LineEditor';
import { buildLinesSchema, buildLineValues } from './lines/lineForm';
import { LinesDiscardGuard } from './lines/LinesDiscardGuard';
import { LiveTotals } from './lines/LiveTotals';

function ServicePackageForm({ initialPackage }: { initialPackage?: ServicePackage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { minor_units } = useWorkshop();
  const deletionPrompt = useDisclosure();
  const [createPackage] = useCreateServicePackageMutation();
  const [updatePackage] = useUpdateServicePackageMutation();
  const [deletePackage] = useDeleteServicePackageMutation();
  // The list loses the package on deletion, while this screen is still closing.
  const [servicePackage] = useState(initialPackage);
  const schema = useMemo(
    () =>
      z.object({
        name: textSchema(),
        name_ar: optional(textSchema()),
        lines: buildLinesSchema(minor_units),
      }),
    [minor_units],
  );
  const form = useZodForm(schema, {
    name: servicePackage?.name ?? '',
    name_ar: servicePackage?.name_ar ?? '',
    lines: servicePackage?.lines.map(buildLineValues) ?? [],
  });

  const saving = useSubmit(
    async (servicePackageInput: ServicePackageInput) => {
      const request = servicePackage
        ? updatePackage({
            id: servicePackage.id,
            servicePackageUpdate: pickChangedFields(form, servicePackageInput),
          })
        : createPackage({ servicePackageInput });
      await request.unwrap();
      navigation.goBack();
    },
    { form, successMessage: t('estimates.packages.saved') },
  );
  const deletion = useSubmit(
    async (id: string) => {
      await deletePackage({ id }).unwrap();
      deletionPrompt.close();
      navigation.goBack();
    },
    { successMessage: t('estimates.packages.deleted'), errorDisplay: 'inline' },
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(servicePackage ? 'estimates.packages.edit' : 'estimates.packages.add')}
        actions={
          servicePackage && [
            {
              icon: 'trash-outline',
              label: t('common.actions.delete'),
              onPress: deletionPrompt.open,
            },
          ]
        }
        footer={
          <>
            <LiveTotals />
            <Button
              label={t('common.actions.save')}
              isLoading={saving.isSubmitting}
              onPress={form.handleSubmit(saving.submit)}
            />
          </>
        }
      >
        <BilingualField
          form={form}
          name="name"
          arabicName="name_ar"
          label={t('common.labels.name')}
        />
        <LineEditor />
        {servicePackage && (
          <ConfirmSheet
            {...deletionPrompt.sheetProps}
            isDestructive
            title={t('estimates.packages.deleteTitle', { name: getLocalizedName(servicePackage) })}
            message={t('estimates.packages.deleteMessage')}
            confirmLabel={t('estimates.packages.delete')}
            isLoading={deletion.isSubmitting}
            error={deletion.errorMessage}
            onConfirm={() => deletion.submit(servicePackage.id)}
          />
        )}
        <LinesDiscardGuard isSubmitting={saving.isSubmitting || deletion.isSubmitting} />
      </Screen>
    </FormProvider>
  );
}

export function ServicePackageFormScreen({
  route,
}: RouteProps<'ServicePackageForm'>): ReactElement {
  const { t } = useTranslation();
  const packageId = route.params?.packageId;
  const query = useListServicePackagesQuery(undefined, { skip: !packageId });
  if (!packageId) return <ServicePackageForm />;
  return (
    <QueryScreen requiresFreshData title={t('estimates.packages.edit')} query={query}>
      {({ items }) => (
        <ServicePackageForm initialPackage={items.find(({ id }) => id === packageId)} />
      )}
    </QueryScreen>
  );
}
