import { type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, SelectField, Stack, useDisclosure } from '../../../components';
import { BilingualField } from '../../../components/data';
import { spacing } from '../../../constants';
import { FormMoneyField, FormSwitchRow, FormTextField } from '../../../forms';
import { useCurrencyFormat, useWorkshop } from '../../../hooks';
import type { Part } from '../../../services/api/generated';
import { PartPicker } from '../../Parts/PartPicker';
import type { LinesFormValues, LineValues } from './lineForm';
import { useLineValues } from './useLineValues';

interface LineFieldsProps {
  index: number;
  onDone(): void;
  onRemove(): void;
}

export function LineFields({ index, onDone, onRemove }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const workshop = useWorkshop();
  const currencyFormat = useCurrencyFormat();
  const partPicker = useDisclosure();
  const form = useFormContext<LinesFormValues>();
  const path = `lines.${index}` as const;
  const line = useLineValues(index);

  function updateLine(changes: Partial<LineValues>): void {
    const shouldValidate = form.formState.isSubmitted;
    form.setValue(path, { ...line, ...changes }, { shouldDirty: true, shouldValidate });
  }

  function selectPart(part: Part): void {
    updateLine({
      part_id: part.id,
      part_on_hand: part.on_hand,
      description: part.name,
      description_ar: part.name_ar ?? '',
      unit_price: part.price ?? '',
    });
  }

  return (
    <Stack gap="md" style={styles.fields}>
      {line.kind === 'part' && (
        <>
          <SelectField
            isOptional
            icon="cube-outline"
            label={t('estimates.lines.stockPart')}
            placeholder={t('estimates.lines.chooseStockPart')}
            text={line.part_id ? t('estimates.lines.fromStock') : ''}
            onPress={partPicker.open}
            onClear={() => updateLine({ part_id: null, part_on_hand: null })}
          />
          <PartPicker {...partPicker.sheetProps} onSelect={selectPart} />
        </>
      )}
      <BilingualField
        key={line.part_id}
        form={form}
        name={`${path}.description`}
        arabicName={`${path}.description_ar`}
        next={`${path}.qty`}
        label={t('estimates.lines.description')}
        missingArabicHint={workshop.country === 'SA' ? t('estimates.lines.arabicHint') : undefined}
      />
      <Row align="flex-start">
        <FormTextField
          flex
          form={form}
          name={`${path}.qty`}
          kind="decimal"
          next={`${path}.unit_price`}
          label={t(line.kind === 'labour' ? 'estimates.lines.hours' : 'common.labels.quantity')}
        />
        <FormMoneyField
          flex
          form={form}
          name={`${path}.unit_price`}
          {...currencyFormat}
          onSubmit={onDone}
          label={t('estimates.lines.unitPrice')}
        />
      </Row>
      {Number(workshop.tax_rate) > 0 && (
        <FormSwitchRow form={form} name={`${path}.taxable`} title={t('estimates.lines.taxable')} />
      )}
      <Row>
        <Button
          flex
          isCompact
          variant="outline"
          icon="trash-outline"
          label={t('common.actions.remove')}
          onPress={onRemove}
        />
        <Button
          flex
          isCompact
          variant="tinted"
          icon="checkmark"
          label={t('common.actions.done')}
          onPress={onDone}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: spacing.card } });
