import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Summary } from '../../components';
import { FormMoneyField, FormTextField } from '../../forms';
import { useCurrencyFormat } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import type { PartSummary } from '../../services/api/generated';
import type { TypedLine } from './orderLines';

interface OrderLineFieldsProps<Values extends FieldValues, Output> {
  /** A form whose `lines` array holds a `TypedLine` at `index`. */
  form: UseFormReturn<Values, unknown, Output>;
  index: number;
  isLast: boolean;
  part: PartSummary;
  subtitle: string;
  trailing?: ReactNode;
}

/** The quantity and unit cost of one part, in a draft or a delivery. */
export function OrderLineFields<Values extends FieldValues, Output>({
  form,
  index,
  isLast,
  part,
  subtitle,
  trailing,
}: OrderLineFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const buildPath = (lineIndex: number, field: keyof TypedLine): Path<Values> =>
    `lines.${lineIndex}.${field}` as Path<Values>;

  return (
    <Card>
      <Summary title={getLocalizedName(part)} subtitle={subtitle} trailing={trailing} />
      <Row align="flex-start">
        <FormTextField
          flex
          form={form}
          name={buildPath(index, 'qty')}
          kind="decimal"
          next={buildPath(index, 'cost')}
          label={t('common.labels.quantity')}
          suffix={t(`common.units.${part.unit}`)}
        />
        <View style={styles.cost}>
          <FormMoneyField
            form={form}
            name={buildPath(index, 'cost')}
            next={isLast ? undefined : buildPath(index + 1, 'qty')}
            label={t('suppliers.orders.unitCost')}
            {...currencyFormat}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cost: { flex: 1.3 } });
