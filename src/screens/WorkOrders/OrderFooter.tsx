import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row, Stack } from '../../components';
import { useFormatters } from '../../hooks';
import type { OfficeView } from '../../services/api/generated';
import { getTaskTitle } from '../Tasks/taskState';
import type { NextSteps } from './nextSteps';
import type { OrderActions } from './useOrderActions';

interface OrderFooterProps {
  office: OfficeView | undefined;
  steps: NextSteps | undefined;
  actions: OrderActions;
}

/** The order's next step, beside its second choice or its amount. */
export function OrderFooter({ office, steps, actions }: OrderFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {steps?.task && (
        <AppText variant="label" tone="secondary" numberOfLines={1}>
          {t(steps.primary === 'startTask' ? 'workOrders.nextTask' : 'workOrders.currentTask', {
            title: getTaskTitle(steps.task),
          })}
        </AppText>
      )}
      <Row gap="md">
        {steps?.secondary ? (
          <Button {...actions.getAction(steps.secondary)} icon={undefined} variant="outline" />
        ) : (
          office && <OrderAmount office={office} />
        )}
        {steps && (
          <Button
            {...actions.getAction(steps.primary, steps.task)}
            flex
            variant={steps.primary === 'addExtraWork' ? 'tinted' : 'primary'}
            isLoading={actions.isSubmitting}
          />
        )}
      </Row>
    </Stack>
  );
}

function OrderAmount({ office }: { office: OfficeView }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = office.balance ?? office.approved_total;
  if (!amount) return null;
  const isPaid = office.payment_state === 'paid';
  const unpaidLabel = t(office.balance ? 'workOrders.balanceDue' : 'workOrders.approved');
  return (
    <Stack gap="none" style={styles.amount}>
      <AppText variant="caption" tone="secondary">
        {isPaid ? t('workOrders.invoice') : unpaidLabel}
      </AppText>
      <AppText
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        tone={isPaid ? 'green' : 'primary'}
      >
        {isPaid ? t('common.invoiceStatuses.paid') : formatMoney(amount)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: '32%', maxWidth: '55%' } });
