import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAppNavigation } from '../../navigation';

interface OpenOrderNoticeProps {
  workOrderId: string;
  number: number | string;
  tone: 'amber' | 'red';
}

export function OpenOrderNotice({ workOrderId, number, tone }: OpenOrderNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      tone={tone}
      message={t('checkIn.hasOpenOrder', { number })}
      action={{
        label: t('checkIn.openOrder', { number }),
        onPress: () => navigation.navigate('WorkOrderDetail', { workOrderId }),
      }}
    />
  );
}
