import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_APPEARANCES, RowGroup, Section } from '../../components';
import { useFormatters } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import {
  useListDeclinedLinesQuery,
  type EstimateOverview,
  type InspectionFinding,
  type UnbilledPart,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import type { AddLines } from './lines/LineEditor';
import type { LineValues } from './lines/lineForm';
import { describeLine, getLineTitle, LINE_KIND_APPEARANCES } from './lines/lineText';
import { DeclinedLineRow, SuggestionRow } from './SuggestionRow';

interface LineSuggestionsProps {
  overview: EstimateOverview;
  lines: LineValues[];
  addLines: AddLines;
}

/** Returns the findings that neither `lines` nor an answered estimate addresses. */
function listOpenFindings(overview: EstimateOverview, lines: LineValues[]): InspectionFinding[] {
  const answeredLines = overview.items.flatMap(estimate =>
    estimate.status === 'responded' ? estimate.lines : [],
  );
  const addressedIds = new Set([...lines, ...answeredLines].map(line => line.inspection_item_id));
  return overview.findings.filter(finding => !addressedIds.has(finding.id));
}

/** Renders nothing without `rows`. */
function SuggestionSection({
  title,
  rows,
}: {
  title: string;
  rows: ReactElement[];
}): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}

/** Offers the inspection's findings, the unbilled parts and the vehicle's declined work as lines. */
export function LineSuggestions({ overview, lines, addLines }: LineSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const declined = useListDeclinedLinesQuery({ id: overview.vehicle.id });
  const declinedLines = (declined.data?.items ?? []).filter(
    ({ description }) => !lines.some(line => line.description === description),
  );
  const unbilledParts = overview.unbilled_parts.filter(
    part => !lines.some(line => line.part_id === part.part_id),
  );

  function renderFinding(finding: InspectionFinding): ReactElement {
    const { id, name, name_ar, rating, note } = finding;
    return (
      <SuggestionRow
        key={id}
        {...RATING_APPEARANCES[rating]}
        title={getLocalizedName(finding)}
        subtitle={joinDetails(t(`common.ratings.${rating}`), note)}
        onAdd={() =>
          addLines([
            { kind: 'labour', description: name, description_ar: name_ar, inspection_item_id: id },
          ])
        }
      />
    );
  }

  function renderPart({ part_id, name, name_ar, qty, price }: UnbilledPart): ReactElement {
    const line = {
      kind: 'part',
      part_id,
      description: name,
      description_ar: name_ar,
      qty,
      unit_price: price,
      taxable: true,
    } as const;
    return (
      <SuggestionRow
        key={part_id}
        {...LINE_KIND_APPEARANCES.part}
        title={getLineTitle(line)}
        subtitle={describeLine(line, formatters)}
        onAdd={() => addLines([line])}
      />
    );
  }

  return (
    <>
      <SuggestionSection
        title={t('estimates.editor.fromInspection')}
        rows={listOpenFindings(overview, lines).map(renderFinding)}
      />
      <SuggestionSection
        title={t('estimates.editor.unbilledParts')}
        rows={unbilledParts.map(renderPart)}
      />
      <SuggestionSection
        title={t('estimates.editor.declinedEarlier')}
        rows={declinedLines.map(line => (
          <DeclinedLineRow key={line.id} line={line} onAdd={() => addLines([line])} />
        ))}
      />
    </>
  );
}
