import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  HeroAmount,
  IconBadge,
  KeyValueRow,
  Notice,
  Row,
  Sheet,
  Stack,
} from '../../components';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import type { Payment } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { isPositive } from './amounts';
import { getPaymentAppearance } from './appearances';
import { describeReceiptDocument } from './documents';
import { useServerDocument } from './useServerDocument';

const SUCCESS_APPEARANCE = { icon: 'checkmark-circle', tone: 'green' } as const;

export interface Receipt {
  payment: Payment;
  /** True right after the payment is recorded. */
  isNew?: boolean;
  change?: string | null;
  /** The balance that a new payment leaves. */
  remaining?: string;
}

interface ReceiptSheetProps {
  isVisible: boolean;
  onClose(): void;
  receipt: Receipt;
  /** Further buttons, below Print and Share. */
  extraAction?: ReactElement | false;
}

export function ReceiptSheet({
  receipt: { payment, isNew, change, remaining },
  extraAction,
  ...sheetProps
}: ReceiptSheetProps): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const { formatMoney, formatDateTime } = useFormatters();
  const { shareDocument, printDocument, isPreparing, errorMessage } = useServerDocument({
    errorDisplay: 'inline',
  });
  const document = describeReceiptDocument(payment);

  const footer = (
    <>
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      <Row>
        <Button
          flex
          variant="outline"
          icon="print-outline"
          label={t('invoices.payment.printReceipt')}
          isDisabled={isPreparing}
          onPress={() => printDocument(document)}
        />
        <Button
          flex
          variant="tinted"
          icon="share-outline"
          label={t('invoices.payment.shareReceipt')}
          isLoading={isPreparing}
          onPress={() => shareDocument(document)}
        />
      </Row>
      {extraAction}
      {isNew && !extraAction && (
        <Button label={t('common.actions.done')} onPress={sheetProps.onClose} />
      )}
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      title={isNew ? t('invoices.payment.received') : t(`invoices.kinds.${payment.kind}`)}
      subtitle={joinDetails(payment.receipt_no, formatDateTime(payment.received_at))}
      footer={footer}
    >
      <Card>
        <Row gap="md">
          <IconBadge {...(isNew ? SUCCESS_APPEARANCE : getPaymentAppearance(payment))} size={56} />
          <Stack flex>
            <HeroAmount
              {...currencyFormat}
              label={t(`common.paymentMethods.${payment.method}`)}
              amount={payment.amount}
            />
          </Stack>
        </Row>
        {change && isPositive(change) ? (
          <KeyValueRow
            emphasis="total"
            valueTone="green"
            label={t('invoices.payment.change')}
            value={formatMoney(change)}
          />
        ) : null}
        {remaining && isPositive(remaining) ? (
          <KeyValueRow
            emphasis="strong"
            label={t('invoices.payment.remaining')}
            value={formatMoney(remaining)}
          />
        ) : null}
        {payment.reason ? (
          <KeyValueRow label={t('common.labels.reason')} value={payment.reason} />
        ) : null}
      </Card>
    </Sheet>
  );
}
