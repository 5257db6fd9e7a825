import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useHasRole, useMembership } from '../../hooks';
import { useCancelPartRequestMutation, type PartRequest } from '../../services/api/generated';
import { formatPartQuantity } from './quantities';
import { ReturnPartSheet } from './ReturnPartSheet';

function ReturnButton({ request, qty }: { request: PartRequest; qty: string }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        variant="muted"
        icon="arrow-undo-outline"
        label={t('parts.returns.title')}
        onPress={sheet.open}
      />
      <ReturnPartSheet
        {...sheet.sheetProps}
        issue={{ requestId: request.id, part: request.part, qty }}
      />
    </>
  );
}

function WithdrawButton({ request }: { request: PartRequest }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [cancelPartRequest] = useCancelPartRequestMutation();
  return (
    <>
      <IconButton
        variant="muted"
        icon="close"
        label={t('parts.requests.withdraw')}
        onPress={sheet.open}
      />
      <ConfirmWriteSheet
        {...sheet.sheetProps}
        title={t('parts.requests.withdrawTitle')}
        message={t('parts.requests.withdrawMessage', {
          part: formatPartQuantity(request.qty, request.part),
        })}
        confirmLabel={t('parts.requests.withdraw')}
        isDestructive
        successMessage={t('parts.requests.withdrawn')}
        onConfirm={() => cancelPartRequest({ id: request.id }).unwrap()}
      />
    </>
  );
}

/** Lets a storekeeper return an issued part, and a technician withdraw their own open request. */
export function UndoRequestButton({ request }: { request: PartRequest }): ReactElement | null {
  const isStorekeeper = useHasRole()('storekeeper');
  const membership = useMembership();

  if (isStorekeeper) {
    const returnableQty = new Big(request.qty).minus(request.returned_qty);
    const canReturn = request.status === 'issued' && returnableQty.gt(0);
    return canReturn ? <ReturnButton request={request} qty={returnableQty.toFixed()} /> : null;
  }
  const canWithdraw = request.status === 'requested' && request.requested_by === membership?.id;
  return canWithdraw ? <WithdrawButton request={request} /> : null;
}
