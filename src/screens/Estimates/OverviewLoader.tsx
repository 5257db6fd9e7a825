import type { ReactElement } from 'react';
import { QueryScreen } from '../../components/data';
import { useListEstimatesQuery, type EstimateOverview } from '../../services/api/generated';

interface OverviewLoaderProps {
  workOrderId: string;
  /** The title of the loading and error states. */
  title: string;
  children(overview: EstimateOverview): ReactElement;
}

/** Mounts a form screen with the order's current estimates, never with cached ones. */
export function OverviewLoader({ workOrderId, ...screenProps }: OverviewLoaderProps): ReactElement {
  const query = useListEstimatesQuery({ id: workOrderId });
  return <QueryScreen requiresFreshData query={query} {...screenProps} />;
}
