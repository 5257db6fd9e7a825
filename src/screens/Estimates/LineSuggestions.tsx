import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RATING_APPEARANCES, RowGroup, Section } from '../../components';
import { useFormatters } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import {
  useListDeclinedLinesQuery,
  type EstimateOverview,
  type InspectionFinding,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import type { AddLines } from './lines/LineEditor';
import type { LineValues } from './lines/lineForm';
import { getLineTitle } from './lines/lineText';

interface LineSuggestionsProps {
  overview: EstimateOverview;
  lines: LineValues[];
  addLines: AddLines;
}

function AddButton({ title, onPress }: { title: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="tinted"
      icon="add"
      label={t('common.actions.add')}
      accessibilityLabel={t('estimates.editor.addSuggestion', { title })}
      onPress={onPress}
    />
  );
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
  const { formatMoney, formatDate } = useFormatters();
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
              <ListRow
                key={finding.id}
                {...RATING_APPEARANCES[finding.rating]}
                title={getLocalizedName(finding)}
                subtitle={joinDetails(t(`common.ratings.${finding.rating}`), finding.note)}
                action={
                  <AddButton
                    title={getLocalizedName(finding)}
                    onPress={() => addFinding(finding)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {declinedLines.length > 0 && (
        <Section title={t('estimates.editor.declinedEarlier')}>
          <RowGroup>
            {declinedLines.map(line => (
              <ListRow
                key={line.id}
                icon="time-outline"
                tone="amber"
                title={getLineTitle(line)}
                subtitle={joinDetails(formatMoney(line.line_total), formatDate(line.declined_at))}
                action={<AddButton title={getLineTitle(line)} onPress={() => addLines([line])} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
