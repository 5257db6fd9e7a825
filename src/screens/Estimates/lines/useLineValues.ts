import { useFormContext, useWatch } from 'react-hook-form';
import { buildLineValues, type LinesFormValues, type LineValues } from './lineForm';

const FIELD_NAMES = Object.keys(buildLineValues({ kind: 'labour' })) as (keyof LineValues)[];

/**
 * Subscribes to one line of the surrounding form. It names each field exactly, because a
 * subscription to `lines.5` would also match `lines.57`.
 */
export function useLineValues(index: number): LineValues {
  const { getValues } = useFormContext<LinesFormValues>();
  useWatch({ name: FIELD_NAMES.map(name => `lines.${index}.${name}`), exact: true });
  return getValues(`lines.${index}`);
}
