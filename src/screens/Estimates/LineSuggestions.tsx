import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_APPEARANCES, RowGroup, Section } from '../../components';
import { getLocalizedName } from '../../i18n';
import {
  useListDeclinedLinesQuery,
  type EstimateOverview,
  type InspectionFinding,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import type { AddLines } from './lines/LineEditor';
import type { LineValues } from './lines/lineForm';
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

/** Offers the inspection's findings and the vehicle's declined work as lines. */
export function LineSuggestions({ overview, lines, addLines }: LineSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const declined = useListDeclinedLinesQuery({ id: overview.vehicle.id });
  const findings = listOpenFindings(overview, lines);
  const descriptions = new Set(lines.map(line => line.description));
  const declinedLines = (declined.data?.items ?? []).filter(
    line => !descriptions.has(line.description),
  );

  function addFinding({ id, name, name_ar }: InspectionFinding): void {
    addLines([
      { kind: 'labour', description: name, description_ar: name_ar, inspection_item_id: id },
    ]);
  }

  return (
    <>
      {findings.length > 0 && (
        <Section title={t('estimates.editor.fromInspection')}>
          <RowGroup>
            {findings.map(finding => (
              <SuggestionRow
                key={finding.id}
                {...RATING_APPEARANCES[finding.rating]}
                title={getLocalizedName(finding)}
                subtitle={joinDetails(t(`common.ratings.${finding.rating}`), finding.note)}
                onAdd={() => addFinding(finding)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {declinedLines.length > 0 && (
        <Section title={t('estimates.editor.declinedEarlier')}>
          <RowGroup>
            {declinedLines.map(line => (
              <DeclinedLineRow key={line.id} line={line} onAdd={() => addLines([line])} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
