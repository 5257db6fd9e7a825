import type { ReactElement } from 'react';
import { AppText, Card, HeroAmount, Row } from '../../components';
import { useCurrencyFormat } from '../../hooks';

interface ListTotalCardProps {
  label: string;
  amount: string;
  countText: string;
}

export function ListTotalCard({ label, amount, countText }: ListTotalCardProps): ReactElement {
  const currencyFormat = useCurrencyFormat();
  return (
    <Card testID="list-total">
      <Row justify="space-between" wrap>
        <HeroAmount {...currencyFormat} label={label} amount={amount} />
        <AppText variant="label" tone="secondary">
          {countText}
        </AppText>
      </Row>
    </Card>
  );
}
