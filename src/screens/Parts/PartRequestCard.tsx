import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, PressableScale, Row, Stack, Summary } from '../../components';
import { sizes } from '../../constants';
import { useHasRole } from '../../hooks';
import { useAppNavigation, useCanOpen } from '../../navigation';
import type { PartRequest } from '../../services/api/generated';
import { formatRelativeTime, formatVehicleTitle, joinDetails } from '../../utils';
import { IssueActions } from './IssueActions';
import { formatPartQuantity, formatQuantity } from './quantities';
import { RequestStatusChip } from './RequestStatusChip';
import { UndoRequestButton } from './UndoRequestButton';

interface PartRequestCardProps {
  request: PartRequest;
  /** Replaces the recipient, vehicle and time, where the screen already shows those. */
  subtitle?: string;
  /** Replaces opening the part. */
  onPress?: () => void;
}

/** A request with the actions that the caller's role has on it. */
export function PartRequestCard({
  request,
  subtitle,
  onPress,
}: PartRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const isStorekeeper = useHasRole()('storekeeper');
  const { part, vehicle } = request;

  const title = formatPartQuantity(request.qty, part);
  const details =
    subtitle ??
    joinDetails(
      request.recipient_name,
      formatVehicleTitle({ make: vehicle.make, model: vehicle.model }),
      formatRelativeTime(request.resolved_at ?? request.created_at),
    );
  const isPartlyReturned = Number(request.returned_qty) > 0 && request.returned_qty !== request.qty;
  const remarks = joinDetails(
    request.rejection_reason,
    isPartlyReturned &&
      t('parts.returns.returned', { qty: formatQuantity(request.returned_qty, part.unit) }),
    request.is_short &&
      Number(request.on_order) > 0 &&
      t('parts.stock.onOrder', { qty: formatQuantity(request.on_order, part.unit) }),
  );
  const summary = (
    <>
      <Summary title={title} trailing={<RequestStatusChip request={request} />} />
      <AppText variant="caption" tone="secondary">
        {details}
      </AppText>
    </>
  );
  const openPart = (): void => navigation.navigate('PartDetail', { partId: part.id });
  const pressHandler = onPress ?? (canOpen('PartDetail') ? openPart : undefined);

  // The key resets the actions' state when a list recycles this card for another request.
  return (
    <Card key={request.id}>
      <Row>
        <Stack flex gap="none">
          {pressHandler ? (
            <PressableScale
              accessibilityLabel={`${title}, ${details}`}
              onPress={pressHandler}
              style={styles.target}
            >
              {summary}
            </PressableScale>
          ) : (
            summary
          )}
        </Stack>
        <UndoRequestButton request={request} />
      </Row>
      {remarks ? (
        <AppText variant="label" tone="secondary">
          {remarks}
        </AppText>
      ) : null}
      {request.status === 'requested' && isStorekeeper && <IssueActions request={request} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
