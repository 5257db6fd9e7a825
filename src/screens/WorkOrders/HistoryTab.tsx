import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ListRow,
  ListSkeleton,
  RowGroup,
  Section,
  STAGE_APPEARANCES,
  type Appearance,
} from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters, usePagedQuery } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { api, type WorkOrderEvent } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { groupItems } from '../../utils/collections';

/** Matched against the start of an event's kind, in order. */
const EVENT_APPEARANCES: [prefix: string, Appearance][] = [
  ['checked_in', STAGE_APPEARANCES.checked_in],
  ['inspection', { icon: 'clipboard-outline', tone: 'violet' }],
  ['technician', { icon: 'person-outline', tone: 'teal' }],
  ['estimate', { icon: 'document-text-outline', tone: 'amber' }],
  ['line', { icon: 'document-text-outline', tone: 'amber' }],
  ['task_completed', { icon: 'checkmark', tone: 'green' }],
  ['task', { icon: 'build-outline', tone: 'teal' }],
  ['part', { icon: 'cube-outline', tone: 'violet' }],
  ['invoice', { icon: 'receipt-outline', tone: 'blue' }],
  ['payment', { icon: 'cash-outline', tone: 'green' }],
  ['prepayment', { icon: 'cash-outline', tone: 'green' }],
  ['handover', { icon: 'key-outline', tone: 'red' }],
];
const DEFAULT_APPEARANCE: Appearance = { icon: 'flag-outline', tone: 'gray' };

export function HistoryTab({ workOrderId }: { workOrderId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = usePagedQuery(api.endpoints.listWorkOrderEvents, { id: workOrderId, limit: 200 });
  return (
    <QueryView
      query={{ ...query, currentData: query.items }}
      isCompact
      skeleton={<ListSkeleton variant="rows" />}
    >
      {events => (
        <>
          {groupItems(events, event => formatDay(event.occurred_at)).map(([day, dayEvents]) => (
            <Section key={day} title={day}>
              <RowGroup>
                {dayEvents.map(event => (
                  <EventRow key={event.id} event={event} />
                ))}
              </RowGroup>
            </Section>
          ))}
          {query.hasNextPage ? (
            <Button
              variant="text"
              label={t('workOrders.showEarlier')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : null}
        </>
      )}
    </QueryView>
  );
}

function EventRow({ event }: { event: WorkOrderEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { kind, subject, actor_name: actorName } = event;
  const stage = kind === 'stage_changed' ? event.stage : undefined;
  const isAssignment = kind === 'technician_assigned' || kind === 'task_assigned';
  const appearance = stage
    ? STAGE_APPEARANCES[stage]
    : (EVENT_APPEARANCES.find(([prefix]) => kind.startsWith(prefix))?.[1] ?? DEFAULT_APPEARANCE);
  return (
    <ListRow
      {...appearance}
      title={stage ? t(`common.stages.${stage}`) : t(`workOrders.events.${kind}`)}
      subtitle={joinDetails(
        subject && getLocalizedName({ name: subject, name_ar: event.subject_ar }),
        isAssignment && (event.member_name ?? t('tasks.unassigned')),
        event.reason,
        actorName && t('workOrders.byActor', { name: actorName }),
      )}
      trailing={
        <AppText variant="caption" tone="secondary">
          {formatTime(event.occurred_at)}
        </AppText>
      }
    />
  );
}
