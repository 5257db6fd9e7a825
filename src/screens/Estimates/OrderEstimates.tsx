import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CardSkeleton,
  EmptyState,
  Row,
  Section,
  SkeletonGroup,
} from '../../components';
import { QueryView } from '../../components/data';
import { useHasRole } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useListEstimatesQuery, type EstimateOverview } from '../../services/api/generated';
import {
  canAddEstimate,
  findOpenEstimate,
  isOpenEstimate,
  isSupplementary,
} from './estimateStatus';
import { EarlierVersions } from './order/EarlierVersions';
import { EstimateCard } from './order/EstimateCard';
import { OpenEstimateActions } from './order/OpenEstimateActions';
import { SignatureButton } from './order/SignatureButton';
import { WithdrawLineButton } from './order/WithdrawLineButton';

interface EstimateListProps {
  workOrderId: string;
  overview: EstimateOverview;
}

function NewEstimateButtons({ workOrderId, overview }: EstimateListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row>
      <Button
        flex
        isCompact
        variant="outline"
        icon="flash-outline"
        label={t('estimates.quickJob.title')}
        onPress={() => navigation.navigate('QuickJob', { workOrderId })}
      />
      <Button
        flex
        isCompact
        variant="outline"
        icon="add"
        label={t(
          isSupplementary(overview) ? 'estimates.titles.supplementary' : 'estimates.order.new',
        )}
        onPress={() => navigation.navigate('EstimateEditor', { workOrderId })}
      />
    </Row>
  );
}

function EstimateList(props: EstimateListProps): ReactElement {
  const { workOrderId, overview } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useHasRole()('reception');
  const canAdd = canEdit && canAddEstimate(overview) && !findOpenEstimate(overview);
  const canWithdrawLines = canEdit && !overview.has_invoice && overview.stage !== 'cancelled';

  return (
    <>
      {overview.items.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            icon="document-text-outline"
            title={t('estimates.order.emptyTitle')}
            message={canAdd ? t('estimates.order.emptyMessage') : undefined}
          />
        </Card>
      )}
      {overview.items
        .filter(estimate => !estimate.expiry_reason)
        .map(estimate => (
          <EstimateCard key={estimate.id} overview={overview} estimate={estimate}>
            {canEdit && isOpenEstimate(estimate) && (
              <OpenEstimateActions {...props} estimate={estimate} />
            )}
            {estimate.has_signature && (
              <SignatureButton workOrderId={workOrderId} estimate={estimate} />
            )}
            {canWithdrawLines && (
              <WithdrawLineButton workOrderId={workOrderId} estimate={estimate} />
            )}
          </EstimateCard>
        ))}
      <EarlierVersions {...props} canCopy={canAdd} />
      {canAdd && <NewEstimateButtons {...props} />}
      {canEdit && overview.is_correction_allowed && (
        <Button
          isCompact
          variant="outline"
          icon="add"
          label={t('estimates.correction.add')}
          onPress={() => navigation.navigate('LineCorrection', { workOrderId })}
        />
      )}
    </>
  );
}

/** An order's estimates with their actions, for reception and accountants. */
export function OrderEstimates({ workOrderId }: { workOrderId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useListEstimatesQuery({ id: workOrderId });
  return (
    <Section title={t('estimates.order.title')}>
      <QueryView
        isCompact
        query={query}
        skeleton={
          <SkeletonGroup>
            <CardSkeleton />
          </SkeletonGroup>
        }
      >
        {overview => <EstimateList workOrderId={workOrderId} overview={overview} />}
      </QueryView>
    </Section>
  );
}
