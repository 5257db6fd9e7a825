import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, Screen, type ScreenProps } from '../../../components';
import { QueryView } from '../../../components/data';
import { useIsOnline } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { toApiError, type ApiError } from '../../../services/api/errors';
import { useGetApprovalQuery, useLinkApprovalMutation } from '../../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../../utils';
import { useCallAction } from '../../Portal/useCallAction';
import { AnsweredApproval } from './AnsweredApproval';
import { OpenApproval } from './OpenApproval';

const UNAVAILABLE_CODES = [
  'estimate_expired',
  'estimate_replaced',
  'estimate_withdrawn',
  'not_found',
] as const;

interface UnavailableApprovalProps {
  code: (typeof UNAVAILABLE_CODES)[number];
  params: ApiError['params'];
}

function UnavailableApproval({ code, params }: UnavailableApprovalProps): ReactElement {
  const { t } = useTranslation();
  const callAction = useCallAction(params.workshop_phone);
  return (
    <Screen title={t('estimates.approval.title')} subtitle={params.workshop_name}>
      <EmptyState
        icon="time-outline"
        tone="amber"
        title={t(`estimates.unavailable.${code}.title`)}
        message={t(`estimates.unavailable.${code}.message`)}
        action={callAction}
      />
    </Screen>
  );
}

export function ApprovalScreen({ route }: RouteProps<'Approval'>): ReactElement {
  const { t } = useTranslation();
  const { token } = route.params;
  const query = useGetApprovalQuery({ token });
  const [linkApproval, link] = useLinkApprovalMutation();
  const approval = query.currentData;
  const callAction = useCallAction(approval?.workshop.phone);
  const isOnline = useIsOnline();
  const canLink = isOnline && approval !== undefined;

  useEffect(() => {
    if (canLink) void linkApproval({ token, emptyBody: {} });
  }, [canLink, linkApproval, token]);

  const error = query.error ? toApiError(query.error) : undefined;
  const unavailableCode = UNAVAILABLE_CODES.find(code => code === error?.code);
  if (error && unavailableCode)
    return <UnavailableApproval code={unavailableCode} params={error.params} />;
  if (!approval) {
    return (
      <Screen title={t('estimates.approval.title')}>
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const isStaffPreview = link.data?.access === 'staff_preview';
  const screenProps: ScreenProps = {
    title: t(
      approval.is_supplementary ? 'estimates.titles.supplementary' : 'estimates.approval.title',
    ),
    subtitle: joinDetails(approval.workshop.name, formatVehicleTitle(approval.vehicle)),
    actions: callAction && [callAction],
    onRefresh: query.refetch,
  };
  return approval.responded_at ? (
    <AnsweredApproval
      approval={approval}
      respondedAt={approval.responded_at}
      canOpenOrder={link.isSuccess && !isStaffPreview}
      screenProps={screenProps}
    />
  ) : (
    <OpenApproval
      token={token}
      approval={approval}
      isStaffPreview={isStaffPreview}
      screenProps={screenProps}
    />
  );
}
