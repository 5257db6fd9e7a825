import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components';
import { useHasRole, useSubmit } from '../../hooks';
import {
  useGetWorkOrderQuery,
  useIssuePartRequestMutation,
  type PartDiscrepancy,
} from '../../services/api/generated';

/** Returns the action that issues the order's open requests for `parts`, if the user can. */
export function useIssuePartsAction(
  workOrderId: string,
  parts: PartDiscrepancy[],
): Action | undefined {
  const { t } = useTranslation();
  const canIssue = useHasRole()('storekeeper') && parts.length > 0;
  const order = useGetWorkOrderQuery(canIssue ? { id: workOrderId } : skipToken).currentData;
  const [issuePartRequest] = useIssuePartRequestMutation();
  const requests = (order?.part_requests ?? []).filter(
    request =>
      request.status === 'requested' && parts.some(part => part.part_id === request.part_id),
  );

  const { submit } = useSubmit(async () => {
    for (const { id } of requests) await issuePartRequest({ id }).unwrap();
  });
  return requests.length > 0
    ? { label: t('invoices.preview.issueParts'), onPress: submit }
    : undefined;
}
