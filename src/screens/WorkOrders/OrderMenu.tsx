import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type Disclosure, type MenuAction } from '../../components';
import { useHasRole } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useServerDocument } from '../Invoices/useServerDocument';
import { findEstimateStep, type Step } from './nextSteps';
import { isOrderOpen, type DisplayedOrder } from './orderState';
import type { OrderActions } from './useOrderActions';

type OrderMenuProps = Disclosure['sheetProps'] & { order: DisplayedOrder; actions: OrderActions };

/** Reception's steps other than the next one. */
function listOtherSteps(order: DisplayedOrder): Step[] {
  const estimateStep = order.office && findEstimateStep(order.office);
  const steps: Step[] = order.stage === 'ready' ? ['tellCustomer', 'handOver'] : [];
  return estimateStep ? [...steps, estimateStep] : steps;
}

/** The menu of reception and accountants. */
export function OrderMenu({ order, actions, ...sheetProps }: OrderMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRole = useHasRole();
  const { printDocument, shareDocument } = useServerDocument();
  const jobCard = {
    url: `/work-orders/${order.id}/job-card`,
    name: `job-card-${order.number}.pdf`,
    cacheKey: `job-card-${order.id}`,
  };
  const canManage = hasRole('reception') && isOrderOpen(order);
  const stepActions: MenuAction[] = canManage
    ? listOtherSteps(order).map(step => actions.getAction(step))
    : [];
  return (
    <ActionSheet
      {...sheetProps}
      title={t('workOrders.orderTitle', { number: order.number })}
      actions={[
        ...stepActions,
        canManage && {
          icon: 'flag-outline',
          label: t('workOrders.schedule.edit'),
          onPress: actions.sheets.schedule.open,
        },
        {
          icon: 'print-outline',
          label: t('workOrders.printJobCard'),
          onPress: () => printDocument(jobCard),
        },
        {
          icon: 'share-outline',
          label: t('workOrders.shareJobCard'),
          onPress: () => shareDocument(jobCard),
        },
        {
          icon: 'car-outline',
          label: t('workOrders.vehicleHistory'),
          onPress: () => navigation.navigate('VehicleDetail', { vehicleId: order.vehicle_id }),
        },
        canManage && { ...actions.getAction('cancel'), isDestructive: true },
      ]}
    />
  );
}
