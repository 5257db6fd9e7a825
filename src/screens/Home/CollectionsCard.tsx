import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BarChart, Card, PressableScale, Summary } from '../../components';
import { spacing } from '../../constants';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { RecentCollections } from '../../services/api/generated';

export function CollectionsCard({ collections }: { collections: RecentCollections }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatWeekday, formatLongDate } = useFormatters();
  const title = t('home.accountant.lastDays');
  const total = formatMoney(collections.amount);
  return (
    <Card>
      <PressableScale
        accessibilityLabel={`${title}, ${total}`}
        onPress={() => navigation.navigate('Payments', collections.period)}
        style={styles.total}
      >
        <Summary title={title} value={total} />
      </PressableScale>
      <BarChart
        bars={collections.days.map(({ date, amount }) => ({
          key: date,
          label: formatWeekday(date),
          value: Number(amount),
          accessibilityLabel: `${formatLongDate(date)}, ${formatMoney(amount)}`,
        }))}
        selectedKey={collections.period.to}
        onPressBar={date => navigation.navigate('Payments', { from: date, to: date })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { marginVertical: -spacing.sm, justifyContent: 'center' },
});
