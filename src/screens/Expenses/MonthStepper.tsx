import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconButton, Row, Stack } from '../../components';
import { useFormatters } from '../../hooks';

function addMonths(month: string, count: number): string {
  return moment.utc(month, 'YYYY-MM').add(count, 'months').format('YYYY-MM');
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange(month: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <Row>
      <IconButton
        variant="muted"
        icon="chevron-back"
        label={t('expenses.payroll.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Stack flex>
        <AppText role="heading" variant="heading" isCentered>
          {formatMonth(month)}
        </AppText>
      </Stack>
      <IconButton
        variant="muted"
        icon="chevron-forward"
        label={t('expenses.payroll.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
