import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card, EmptyState, Screen, Section } from '../../components';
import {
  choiceSchema,
  DiscardGuard,
  FormChoiceField,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../forms';
import { useFormatters, useSubmit, useWorkshop } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useRecordEstimateResponseMutation,
  type Estimate,
  type EstimateOverview,
} from '../../services/api/generated';
import { DecisionButtons } from './approval/DecisionButtons';
import { DecisionTotals } from './approval/DecisionTotals';
import { useLineDecisions } from './approval/useLineDecisions';
import { findOpenEstimate } from './estimateStatus';
import { LineSummary } from './lines/LineSummary';
import { describeLine, getLineTitle } from './lines/lineText';
import { describeEstimateOrder } from './order/describeEstimate';
import { OverviewLoader } from './OverviewLoader';

const CHANNELS = ['counter', 'phone', 'message'] as const;
const CHANNEL_ICONS = {
  counter: 'storefront-outline',
  phone: 'call-outline',
  message: 'chatbubble-outline',
} as const;
const responseSchema = z.object({ channel: choiceSchema(CHANNELS), signer_name: textSchema() });

interface ResponseFormProps {
  workOrderId: string;
  overview: EstimateOverview;
  estimate: Estimate;
}

function ResponseForm({ workOrderId, overview, estimate }: ResponseFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workshop = useWorkshop();
  const formatters = useFormatters();
  const decisions = useLineDecisions(estimate.lines);
  const [recordResponse] = useRecordEstimateResponseMutation();
  const form = useZodForm(responseSchema, {
    channel: estimate.status === 'draft' ? 'counter' : 'phone',
    signer_name: overview.customer.name,
  });
  const { submit, isSubmitting } = useSubmit(
    async (values: z.output<typeof responseSchema>) => {
      const recordedEstimateResponse = {
        ...values,
        approved_line_ids: decisions.approvedLines.map(line => line.id),
      };
      await recordResponse({
        id: workOrderId,
        estimateId: estimate.id,
        recordedEstimateResponse,
      }).unwrap();
      navigation.goBack();
    },
    { form, successMessage: t('estimates.record.saved') },
  );

  return (
    <Screen
      title={t('estimates.record.title')}
      subtitle={describeEstimateOrder(overview)}
      footer={
        <>
          <DecisionTotals
            approvedLines={decisions.approvedLines}
            lineCount={estimate.lines.length}
            workshop={workshop}
            taxRate={estimate.tax_rate}
          />
          <Button
            label={t('estimates.record.save')}
            isDisabled={!decisions.hasDecision}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(submit)}
          />
        </>
      }
    >
      <FormChoiceField
        form={form}
        name="channel"
        label={t('estimates.record.channel')}
        options={CHANNELS.map(value => ({
          value,
          icon: CHANNEL_ICONS[value],
          label: t(`estimates.record.channels.${value}`),
        }))}
      />
      <FormTextField
        form={form}
        name="signer_name"
        kind="name"
        label={t('estimates.record.signer')}
        hint={t('estimates.record.hint')}
      />
      <Section
        title={t('estimates.lines.title')}
        action={{ label: t('estimates.approval.approveAll'), onPress: decisions.approveAll }}
      >
        {estimate.lines.map(line => (
          <Card key={line.id}>
            <LineSummary
              title={getLineTitle(line)}
              detail={describeLine(line, formatters)}
              amount={formatters.formatAmount(line.line_total)}
            />
            <DecisionButtons line={line} decisions={decisions} />
          </Card>
        ))}
      </Section>
      <DiscardGuard isDirty={decisions.hasDecision && !isSubmitting} />
    </Screen>
  );
}

/** Keeps the estimate that was open on arrival, so that the server refuses an outdated answer. */
function OpenEstimateResponse(props: Omit<ResponseFormProps, 'estimate'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [estimate] = useState(findOpenEstimate(props.overview));
  if (estimate) return <ResponseForm {...props} estimate={estimate} />;
  return (
    <Screen title={t('estimates.record.title')}>
      <EmptyState
        icon="document-text-outline"
        title={t('estimates.record.nothingOpen')}
        action={{ label: t('common.actions.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export function RecordResponseScreen({ route }: RouteProps<'RecordResponse'>): ReactElement {
  const { t } = useTranslation();
  const { workOrderId } = route.params;
  return (
    <OverviewLoader workOrderId={workOrderId} title={t('estimates.record.title')}>
      {overview => <OpenEstimateResponse workOrderId={workOrderId} overview={overview} />}
    </OverviewLoader>
  );
}
