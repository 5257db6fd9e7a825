import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Summary, useDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useAccount } from '../../hooks';
import { useWithdrawJoinRequestMutation, type OwnMembership } from '../../services/api/generated';

function PendingRequestCard({ request }: { request: OwnMembership }): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const [withdrawRequest] = useWithdrawJoinRequestMutation();
  return (
    <Card>
      <Summary
        icon="hourglass-outline"
        tone="amber"
        title={request.workshop_name}
        subtitle={t('onboarding.pending.status')}
      />
      <Button
        variant="outline"
        isCompact
        label={t('onboarding.pending.withdraw')}
        onPress={confirmation.open}
      />
      <ConfirmWriteSheet
        {...confirmation.sheetProps}
        title={t('onboarding.pending.withdrawTitle', { name: request.workshop_name })}
        message={t('onboarding.pending.withdrawMessage')}
        confirmLabel={t('onboarding.pending.confirmWithdrawal')}
        isDestructive
        onConfirm={() => withdrawRequest({ id: request.id }).unwrap()}
      />
    </Card>
  );
}

/** A card for each of the user's join requests that awaits an owner. */
export function PendingRequests(): ReactElement[] {
  const requests = useAccount().memberships.filter(({ status }) => status === 'pending');
  return requests.map(request => <PendingRequestCard key={request.id} request={request} />);
}
