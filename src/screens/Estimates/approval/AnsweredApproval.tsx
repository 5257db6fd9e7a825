import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  List,
  Notice,
  Row,
  Screen,
  StatusChip,
  type ScreenProps,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import type { Approval, ApprovalLine } from '../../../services/api/generated';
import { ApprovalLineCard } from './ApprovalLineCard';
import { DecisionTotals } from './DecisionTotals';

interface AnsweredApprovalProps {
  approval: Approval;
  respondedAt: string;
  canOpenOrder: boolean;
  screenProps: ScreenProps;
}

function isBilled(line: ApprovalLine): boolean {
  return line.decision === 'approved' && !line.is_withdrawn;
}

function DecisionChip({ line }: { line: ApprovalLine }): ReactElement {
  const { t } = useTranslation();
  if (isBilled(line))
    return <StatusChip tone="green" icon="checkmark" label={t('estimates.decisions.approved')} />;
  return (
    <StatusChip
      tone="gray"
      icon="close"
      label={t(
        line.is_withdrawn ? 'estimates.decisions.withdrawn' : 'estimates.decisions.declined',
      )}
    />
  );
}

export function AnsweredApproval({
  approval,
  respondedAt,
  canOpenOrder,
  screenProps,
}: AnsweredApprovalProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { workshop, lines, work_order_id: workOrderId } = approval;
  const { formatDateTime } = useFormatters(workshop);
  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <>
          <DecisionTotals
            approvedLines={lines.filter(isBilled)}
            lineCount={lines.length}
            workshop={workshop}
            taxRate={approval.tax_rate}
          />
          {canOpenOrder && (
            <Button
              icon="car-sport-outline"
              label={t('estimates.approval.followOrder')}
              onPress={() => navigation.popTo('CustomerOrderDetail', { workOrderId })}
            />
          )}
        </>
      }
    >
      <List
        items={lines}
        keyExtractor={line => line.id}
        onRefresh={screenProps.onRefresh}
        header={
          <Notice
            tone="green"
            icon="checkmark-circle"
            title={t('estimates.approval.answeredTitle')}
            message={t('estimates.approval.answeredMessage', {
              name: approval.signer_name,
              time: formatDateTime(respondedAt),
            })}
          />
        }
        renderItem={line => (
          <ApprovalLineCard line={line} workshop={workshop}>
            <Row>
              <DecisionChip line={line} />
            </Row>
          </ApprovalLineCard>
        )}
      />
    </Screen>
  );
}
