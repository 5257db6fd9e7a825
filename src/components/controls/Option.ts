import type { Tone } from '../../constants';
import type { IconName } from '../primitives/Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** The props of a control that selects one of `options`. */
export interface SelectionProps<Value extends string, Item = Option<Value>> {
  options: readonly Item[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
