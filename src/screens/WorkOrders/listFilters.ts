import type { FilterOption } from '../../components';
import { i18n } from '../../i18n';
import type {
  ListWorkOrdersApiArg,
  Stage,
  StageCounts,
  WorkOrderView,
} from '../../services/api/generated';

export type OrderFilter = Stage | WorkOrderView;

const OPEN_STAGES = [
  'checked_in',
  'inspecting',
  'awaiting_approval',
  'in_progress',
  'ready',
] as const;
const STAGES: readonly string[] = [...OPEN_STAGES, 'delivered', 'cancelled'];

function isStage(filter: OrderFilter): filter is Stage {
  return STAGES.includes(filter);
}

/** A search from the default filter also finds closed orders. */
export function buildListArgs(filter: OrderFilter, q: string | undefined): ListWorkOrdersApiArg {
  if (filter === 'open' && q) return { q };
  return isStage(filter) ? { stage: filter, q } : { view: filter, q };
}

/** `view` is the list that a home number opened, which gets a chip of its own. */
export function buildFilterOptions(
  counts: StageCounts | undefined,
  view: { value: WorkOrderView | undefined; count: number | undefined },
): FilterOption<OrderFilter>[] {
  const openCount = counts && OPEN_STAGES.reduce((sum, stage) => sum + counts[stage], 0);
  const viewOptions =
    view.value && view.value !== 'open'
      ? [{ value: view.value, label: i18n.t(`workOrders.views.${view.value}`), count: view.count }]
      : [];
  return [
    { value: 'open', label: i18n.t('common.labels.all'), count: openCount },
    ...viewOptions,
    ...OPEN_STAGES.map(stage => ({
      value: stage,
      label: i18n.t(
        stage === 'awaiting_approval' ? 'workOrders.forApproval' : `common.stages.${stage}`,
      ),
      count: counts?.[stage],
    })),
    { value: 'delivered', label: i18n.t('common.stages.delivered') },
    { value: 'cancelled', label: i18n.t('common.stages.cancelled') },
  ];
}
