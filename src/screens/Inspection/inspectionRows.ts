import { getLocalizedName, i18n } from '../../i18n';
import type { Inspection, InspectionItem, InspectionRating } from '../../services/api/generated';
import type { QueuedWrite } from '../../services/queue';
import { groupItems } from '../../utils/collections';

export const RATINGS = ['ok', 'attention', 'urgent'] as const;

/** A checklist item or finding, whose `rating` is null until someone rates it. */
export interface InspectionRow extends Omit<InspectionItem, 'rating'> {
  rating: InspectionRating | null;
}

type Sectioned = Pick<InspectionItem, 'section' | 'section_ar'>;

/** Lists the checklist in order, then the other findings, with the queued ratings laid over them. */
export function buildRows(
  inspection: Pick<Inspection, 'items' | 'unrated_items'>,
  writes: QueuedWrite<'inspection'>[],
): InspectionRow[] {
  const unratedRows = inspection.unrated_items.map(item => ({ ...item, rating: null, photos: [] }));
  const serverRows: InspectionRow[] = [...inspection.items, ...unratedRows].sort(
    (left, right) =>
      Number(!left.section) - Number(!right.section) || left.position - right.position,
  );
  const rowsById = new Map(serverRows.map(row => [row.id, row]));
  for (const { id, name, rating, note } of writes.flatMap(write =>
    write.refusal ? [] : write.summary.items,
  )) {
    const row =
      rowsById.get(id) ??
      (name ? { id, name, position: rowsById.size, note, photos: [] } : undefined);
    if (row) rowsById.set(id, { ...row, rating, note: note ?? row.note });
  }
  return [...rowsById.values()];
}

export function groupBySection<Item extends Sectioned>(
  items: Item[],
): [title: string, items: Item[]][] {
  return groupItems(items, ({ section, section_ar }) =>
    section
      ? getLocalizedName({ name: section, name_ar: section_ar })
      : i18n.t('inspection.otherFindings'),
  );
}
