import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  List,
  Notice,
  Row,
  Screen,
  Stack,
  useDisclosure,
  type ScreenProps,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { useRespondToEstimateMutation, type Approval } from '../../../services/api/generated';
import { calculateTotals } from '../../../utils';
import { ApprovalLineCard } from './ApprovalLineCard';
import { DecisionButtons } from './DecisionButtons';
import { DecisionTotals } from './DecisionTotals';
import { SignatureSheet, type Signature } from './SignatureSheet';
import { useLineDecisions } from './useLineDecisions';

interface OpenApprovalProps {
  token: string;
  approval: Approval;
  isStaffPreview: boolean;
  screenProps: ScreenProps;
}

export function OpenApproval({
  token,
  approval,
  isStaffPreview,
  screenProps,
}: OpenApprovalProps): ReactElement {
  const { t } = useTranslation();
  const { workshop, lines, tax_rate: taxRate, expires_at: expiresAt } = approval;
  const { formatMoney, formatShortDate } = useFormatters(workshop);
  const decisions = useLineDecisions(lines);
  const signatureSheet = useDisclosure();
  const [respond] = useRespondToEstimateMutation();
  const { approvedLines } = decisions;
  const { total } = calculateTotals(approvedLines, taxRate, workshop.minor_units);

  function sendResponse(signature: Signature): Promise<unknown> {
    const estimateResponse = {
      ...signature,
      approved_line_ids: approvedLines.map(line => line.id),
    };
    return respond({ token, estimateResponse }).unwrap();
  }

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <>
          <DecisionTotals
            approvedLines={approvedLines}
            lineCount={lines.length}
            workshop={workshop}
            taxRate={taxRate}
          />
          <Button
            icon="create-outline"
            label={t('estimates.approval.sign')}
            isDisabled={!decisions.hasDecision}
            onPress={signatureSheet.open}
          />
        </>
      }
    >
      <List
        items={lines}
        keyExtractor={line => line.id}
        onRefresh={screenProps.onRefresh}
        header={
          <>
            {isStaffPreview && (
              <Notice tone="blue" message={t('estimates.approval.staffPreview')} />
            )}
            <Row>
              <Stack flex>
                {expiresAt ? (
                  <AppText tone="secondary">
                    {t('estimates.approval.validUntil', { date: formatShortDate(expiresAt) })}
                  </AppText>
                ) : null}
              </Stack>
              <Button
                isCompact
                variant="text"
                label={t('estimates.approval.approveAll')}
                onPress={decisions.approveAll}
              />
            </Row>
          </>
        }
        renderItem={line => (
          <ApprovalLineCard line={line} workshop={workshop}>
            <DecisionButtons line={line} decisions={decisions} />
          </ApprovalLineCard>
        )}
      />
      <SignatureSheet
        {...signatureSheet.sheetProps}
        summary={
          approvedLines.length > 0
            ? t('estimates.approval.agreement', { total: formatMoney(total) })
            : t('estimates.approval.refusal')
        }
        undecidedCount={decisions.undecidedCount}
        onSubmit={sendResponse}
      />
    </Screen>
  );
}
