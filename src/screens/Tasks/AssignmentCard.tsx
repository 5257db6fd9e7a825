import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  IconButton,
  LicensePlate,
  PendingUploadChip,
  PressableScale,
  Row,
  Stack,
  StatusChip,
  Summary,
  useDisclosure,
} from '../../components';
import { useFormatters, useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { usePauseTaskMutation, type Assignment } from '../../services/api/generated';
import { formatVehicleTitle, getElapsedSeconds, joinDetails } from '../../utils';
import { RequestPartSheet } from '../Parts/RequestPartSheet';
import { LateChip, PriorityChip, WaitingForPartsChip } from '../WorkOrders/chips';
import { AssignmentButton } from './AssignmentButton';
import {
  describeProgress,
  getTaskTitle,
  TASK_STATUS_APPEARANCES,
  type WithPending,
} from './taskState';
import { usePeriodicRender } from './usePeriodicRender';

interface AssignmentCardProps {
  assignment: WithPending<Assignment>;
}

interface CardContentProps extends AssignmentCardProps {
  title: string;
  subtitle: string;
  onOpen: () => void;
}

export function AssignmentCard({ assignment }: AssignmentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatTime, getToday, toLocalDate } = useFormatters();
  usePeriodicRender();
  const { promised_at: promisedAt, status } = assignment;
  const vehicleTitle = formatVehicleTitle(assignment.vehicle);
  const isTask = assignment.kind === 'task';
  const formatPromisedTime =
    promisedAt && toLocalDate(promisedAt) === getToday() ? formatTime : formatDateTime;
  const Content = status === 'started' ? StartedContent : CompactContent;
  return (
    <Card testID="assignment-card">
      <Content
        key={assignment.id}
        assignment={assignment}
        title={
          isTask ? getTaskTitle(assignment) : t('tasks.inspectVehicle', { vehicle: vehicleTitle })
        }
        subtitle={joinDetails(
          isTask ? vehicleTitle : assignment.complaint,
          status !== 'done' &&
            promisedAt &&
            t('workOrders.promised', { time: formatPromisedTime(promisedAt) }),
        )}
        onOpen={() =>
          navigation.navigate('WorkOrderDetail', { workOrderId: assignment.work_order_id })
        }
      />
    </Card>
  );
}

function ProgressChip({ assignment }: AssignmentCardProps): ReactElement {
  return (
    <StatusChip
      {...TASK_STATUS_APPEARANCES[assignment.status]}
      label={describeProgress(assignment)}
    />
  );
}

/** Returns the chips that tell what affects an open job. */
function useAttentionChips(assignment: Assignment): ReactElement[] {
  const { t } = useTranslation();
  const { promised_at: promisedAt, priority } = assignment;
  const chips: ReactElement[] = [];
  if (assignment.status === 'done') return chips;
  if (priority > 0) chips.push(<PriorityChip key="priority" priority={priority} />);
  if (promisedAt && getElapsedSeconds(promisedAt) > 0) {
    chips.push(<LateChip key="late" promisedAt={promisedAt} />);
  }
  if (assignment.requested_part_count > 0) {
    chips.push(<WaitingForPartsChip key="parts" />);
  } else if (assignment.issued_part_count > 0) {
    const label = t('tasks.partsIssued', { count: assignment.issued_part_count });
    chips.push(<StatusChip key="parts" icon="cube-outline" tone="green" label={label} />);
  }
  return chips;
}

function CompactContent({ assignment, title, subtitle, onOpen }: CardContentProps): ReactElement {
  const chips = useAttentionChips(assignment);
  return (
    <>
      <PressableScale accessibilityLabel={`${title}, ${subtitle}`} onPress={onOpen}>
        <Summary
          title={title}
          subtitle={subtitle}
          trailing={<LicensePlate plate={assignment.vehicle.plate} />}
        />
      </PressableScale>
      <Row>
        <Row flex wrap gap="xs">
          {(chips.length === 0 || assignment.worked_seconds > 0) && (
            <ProgressChip assignment={assignment} />
          )}
          {chips}
          {assignment.isPending && <PendingUploadChip />}
        </Row>
        {assignment.status === 'todo' && <AssignmentButton assignment={assignment} />}
      </Row>
    </>
  );
}

function StartedContent({ assignment, title, subtitle, onOpen }: CardContentProps): ReactElement {
  const { t } = useTranslation();
  const chips = useAttentionChips(assignment);
  const partSheet = useDisclosure();
  const [pauseTask] = usePauseTaskMutation();
  const pause = useSubmit(() => pauseTask({ id: assignment.id, actionTime: {} }).unwrap());
  const isTask = assignment.kind === 'task';
  return (
    <>
      <Row justify="space-between">
        <ProgressChip assignment={assignment} />
        <LicensePlate plate={assignment.vehicle.plate} />
      </Row>
      <Row>
        <Stack flex>
          <PressableScale accessibilityLabel={`${title}, ${subtitle}`} onPress={onOpen}>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption" tone="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          </PressableScale>
        </Stack>
        {isTask && (
          <IconButton
            variant="muted"
            icon="pause"
            label={t('tasks.pause')}
            isDisabled={assignment.isPending || pause.isSubmitting}
            onPress={() => pause.submit()}
          />
        )}
      </Row>
      {(chips.length > 0 || assignment.isPending) && (
        <Row wrap gap="xs">
          {chips}
          {assignment.isPending && <PendingUploadChip />}
        </Row>
      )}
      <Row>
        {isTask && (
          <Button
            variant="outline"
            icon="cube-outline"
            label={t('tasks.requestPart')}
            onPress={partSheet.open}
          />
        )}
        <AssignmentButton assignment={assignment} />
      </Row>
      <RequestPartSheet {...partSheet.sheetProps} workOrderId={assignment.work_order_id} />
    </>
  );
}
