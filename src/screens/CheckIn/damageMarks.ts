import { DAMAGE_TYPE_TONES } from '../../components';
import type { Tone } from '../../constants';
import { i18n } from '../../i18n';
import type { DamageMark } from '../../services/api/generated';

export interface NumberedMark extends DamageMark {
  number: number;
  tone: Tone;
  /** `1 Dent` */
  label: string;
}

/** Numbers `marks` from 1 across all views, as the job card does. */
export function numberMarks(marks: DamageMark[]): NumberedMark[] {
  return marks.map((mark, index) => ({
    ...mark,
    number: index + 1,
    tone: DAMAGE_TYPE_TONES[mark.type],
    label: `${index + 1} ${i18n.t(`common.damageTypes.${mark.type}`)}`,
  }));
}
