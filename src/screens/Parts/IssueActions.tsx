import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Row, useDisclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, noteSchema, optional } from '../../forms';
import { useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import {
  useIssuePartRequestMutation,
  useRejectPartRequestMutation,
  type PartRequest,
} from '../../services/api/generated';
import { formatPartQuantity } from './quantities';

const rejectionSchema = z.object({ reason: optional(noteSchema()) });

/** The storekeeper's answers to an open request. A refusal shows until the part is restocked. */
export function IssueActions({ request }: { request: PartRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rejectSheet = useDisclosure();
  const [issuePartRequest] = useIssuePartRequestMutation();
  const [rejectPartRequest] = useRejectPartRequestMutation();
  const { id } = request;
  const [onHandAtRefusal, setOnHandAtRefusal] = useState(request.on_hand);
  const issue = useSubmit(() => issuePartRequest({ id }).unwrap(), {
    successMessage: t('parts.requests.issued'),
    errorDisplay: 'inline',
    onError: () => setOnHandAtRefusal(request.on_hand),
  });
  const needsOrder = new Big(request.on_hand).plus(request.on_order).lt(request.qty);
  const isRestocked = Number(request.on_hand) > Number(onHandAtRefusal);

  return (
    <>
      {issue.errorMessage && !isRestocked ? (
        <Notice tone="red" message={issue.errorMessage} />
      ) : null}
      <Row>
        <Button
          flex
          isCompact
          variant="outline"
          label={t('parts.requests.reject')}
          onPress={rejectSheet.open}
        />
        <Button
          flex
          isCompact
          variant={request.is_short ? 'tinted' : 'primary'}
          label={t('parts.requests.issue')}
          isLoading={issue.isSubmitting}
          onPress={issue.submit}
        />
        {needsOrder && (
          <Button
            flex
            isCompact
            label={t('parts.order')}
            onPress={() => navigation.navigate('SupplierOrderForm', { partId: request.part_id })}
          />
        )}
      </Row>
      <FormSheet
        {...rejectSheet.sheetProps}
        title={t('parts.requests.rejectTitle')}
        subtitle={formatPartQuantity(request.qty, request.part)}
        schema={rejectionSchema}
        defaultValues={{ reason: '' }}
        isDestructive
        submitLabel={t('parts.requests.rejectSubmit')}
        successMessage={t('parts.requests.rejected')}
        onSubmit={partRequestRejection => rejectPartRequest({ id, partRequestRejection }).unwrap()}
      >
        {(form, submit) => (
          <FormTextField
            form={form}
            name="reason"
            isOptional
            onSubmit={submit}
            label={t('common.labels.reason')}
            hint={t('parts.requests.rejectHint')}
          />
        )}
      </FormSheet>
    </>
  );
}
