import { useMemo, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Screen } from '../../components';
import { FormTextField, noteSchema, useZodForm } from '../../forms';
import { useSubmit, useWorkshop } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { useRecordCorrectedLinesMutation, type LineCorrection } from '../../services/api/generated';
import { LineEditor } from './lines/LineEditor';
import { buildLinesSchema } from './lines/lineForm';
import { LinesDiscardGuard } from './lines/LinesDiscardGuard';
import { LiveTotals } from './lines/LiveTotals';

export function LineCorrectionScreen({ route }: RouteProps<'LineCorrection'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { minor_units } = useWorkshop();
  const [recordCorrectedLines] = useRecordCorrectedLinesMutation();
  const schema = useMemo(
    () => z.object({ reason: noteSchema(), lines: buildLinesSchema(minor_units) }),
    [minor_units],
  );
  const form = useZodForm(schema, { reason: '', lines: [] });
  const { submit, isSubmitting } = useSubmit(
    async (lineCorrection: LineCorrection) => {
      await recordCorrectedLines({ id: route.params.workOrderId, lineCorrection }).unwrap();
      navigation.goBack();
    },
    { form, successMessage: t('estimates.correction.saved') },
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t('estimates.titles.correction')}
        footer={
          <>
            <LiveTotals />
            <Button
              label={t('estimates.correction.save')}
              isLoading={isSubmitting}
              onPress={form.handleSubmit(submit)}
            />
          </>
        }
      >
        <Notice tone="blue" message={t('estimates.correction.explanation')} />
        <FormTextField form={form} name="reason" label={t('common.labels.reason')} />
        <LineEditor />
        <LinesDiscardGuard isSubmitting={isSubmitting} />
      </Screen>
    </FormProvider>
  );
}
