import type { ReactElement } from 'react';
import { AppText, Card, HeroAmount, Row, type HeroAmountProps } from '../../components';
import { useCurrencyFormat } from '../../hooks';

interface ListTotalCardProps extends Pick<HeroAmountProps, 'label' | 'amount' | 'tone'> {
  countText?: string;
}

/** The sum of a list's rows, for its header. */
export function ListTotalCard({ countText, ...amountProps }: ListTotalCardProps): ReactElement {
  const currencyFormat = useCurrencyFormat();
  return (
    <Card testID="list-total">
      <Row justify="space-between" wrap>
        <HeroAmount {...currencyFormat} {...amountProps} />
        {countText ? (
          <AppText variant="label" tone="secondary">
            {countText}
          </AppText>
        ) : null}
      </Row>
    </Card>
  );
}
