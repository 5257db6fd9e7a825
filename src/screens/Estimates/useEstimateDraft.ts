import { useState } from 'react';
import { toApiError } from '../../services/api/errors';
import {
  useSaveEstimateMutation,
  type EstimateOverview,
  type NewEstimateLine,
} from '../../services/api/generated';
import { findOpenEstimate } from './estimateStatus';

const OUTDATED_CODES = [
  'estimate_already_answered',
  'estimate_replaced',
  'estimate_withdrawn',
  'not_found',
];

interface EstimateDraft {
  /** Saves `lines` as the order's draft and returns its id. */
  saveLines(lines: NewEstimateLine[]): Promise<string>;
  /** True once the estimate under revision was answered or removed; the next save starts a new one. */
  isOutdated: boolean;
}

/** Tracks which estimate the editor revises, so that a concurrent answer is never overwritten. */
export function useEstimateDraft(workOrderId: string, overview: EstimateOverview): EstimateDraft {
  const [saveEstimate] = useSaveEstimateMutation();
  const [revisedId, setRevisedId] = useState(findOpenEstimate(overview)?.id);
  const [isOutdated, setIsOutdated] = useState(false);

  async function saveLines(lines: NewEstimateLine[]): Promise<string> {
    try {
      const estimateDraft = { lines, revised_estimate_id: revisedId };
      const draft = await saveEstimate({ id: workOrderId, estimateDraft }).unwrap();
      setRevisedId(draft.id);
      return draft.id;
    } catch (error) {
      if (revisedId && OUTDATED_CODES.includes(toApiError(error).code)) {
        setRevisedId(undefined);
        setIsOutdated(true);
      }
      throw error;
    }
  }

  return { saveLines, isOutdated };
}
