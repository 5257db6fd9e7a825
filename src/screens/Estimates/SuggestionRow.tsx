import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, type SummaryProps } from '../../components';
import { useFormatters } from '../../hooks';
import type { DeclinedLine } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { getLineTitle } from './lines/lineText';

interface SuggestionProps {
  onAdd(): void;
  /** Replaces the Add button. */
  status?: ReactNode;
}

/** Work that one tap adds to a complaint or an estimate. */
export function SuggestionRow({
  onAdd,
  status,
  ...summary
}: SummaryProps & SuggestionProps): ReactElement {
  const { t } = useTranslation();
  const addButton = (
    <Button
      isCompact
      variant="tinted"
      icon="add"
      label={t('common.actions.add')}
      accessibilityLabel={t('estimates.editor.addSuggestion', { title: summary.title })}
      onPress={onAdd}
    />
  );
  return <ListRow {...summary} action={status ?? addButton} />;
}

export function DeclinedLineRow({
  line,
  ...rowProps
}: SuggestionProps & { line: DeclinedLine }): ReactElement {
  const { formatMoney, formatDay } = useFormatters();
  return (
    <SuggestionRow
      {...rowProps}
      icon="time-outline"
      tone="amber"
      title={getLineTitle(line)}
      subtitle={joinDetails(formatMoney(line.line_total), formatDay(line.declined_at))}
    />
  );
}
