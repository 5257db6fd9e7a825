import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Row, Screen, Section } from '../../components';
import { BilingualField, QueryScreen } from '../../components/data';
import {
  amountSchema,
  choiceSchema,
  DiscardGuard,
  FormChoiceField,
  FormMoneyField,
  FormTextField,
  optional,
  pickChangedFields,
  quantitySchema,
  textSchema,
  useZodForm,
} from '../../forms';
import { useCurrencyFormat, useSubmit, useWorkshop } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useCreatePartMutation,
  useGetPartQuery,
  useUpdatePartMutation,
  type Part,
} from '../../services/api/generated';
import { parseTypedNumber } from '../../utils';

const UNITS = ['piece', 'litre'] as const;

export function PartFormScreen({ route }: RouteProps<'PartForm'>): ReactElement {
  const { t } = useTranslation();
  const partId = route.params?.partId;
  const query = useGetPartQuery(partId ? { id: partId } : skipToken);

  if (!partId) return <PartForm />;
  return (
    <QueryScreen title={t('parts.form.editTitle')} query={query} requiresFreshData>
      {part => <PartForm part={part} />}
    </QueryScreen>
  );
}

function PartForm({ part }: { part?: Part }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currencyFormat = useCurrencyFormat();
  const isTaxed = Number(useWorkshop().tax_rate) > 0;
  const [createPart] = useCreatePartMutation();
  const [updatePart] = useUpdatePartMutation();

  const schema = z.object({
    name: textSchema(),
    name_ar: optional(textSchema()),
    sku: textSchema(),
    unit: choiceSchema(UNITS),
    on_hand: quantitySchema({ isPositive: false }),
    min_level: quantitySchema({ isPositive: false }),
    cost: amountSchema(currencyFormat.minorUnits),
    price: amountSchema(currencyFormat.minorUnits),
  });
  const form = useZodForm(schema, {
    name: part?.name ?? '',
    name_ar: part?.name_ar ?? '',
    sku: part?.sku ?? '',
    unit: part?.unit ?? 'piece',
    on_hand: '0',
    min_level: part?.min_level ?? '0',
    cost: part?.cost ?? '',
    price: part?.price ?? '',
  });

  const { submit, isSubmitting } = useSubmit(
    async ({ on_hand: openingStock, ...details }: z.output<typeof schema>) => {
      if (part) {
        await updatePart({ id: part.id, partUpdate: pickChangedFields(form, details) }).unwrap();
      } else {
        await createPart({ newPart: { ...details, on_hand: openingStock } }).unwrap();
      }
      navigation.goBack();
    },
    { form, successMessage: t('parts.form.saved') },
  );
  const save = form.handleSubmit(submit);
  const [cost, price] = form
    .watch(['cost', 'price'])
    .map(text => parseTypedNumber(text, currencyFormat.minorUnits));

  return (
    <Screen
      title={t(part ? 'parts.form.editTitle' : 'parts.form.newTitle')}
      footer={<Button label={t('common.actions.save')} isLoading={isSubmitting} onPress={save} />}
    >
      <BilingualField
        form={form}
        name="name"
        arabicName="name_ar"
        next="sku"
        label={t('parts.fields.name')}
      />
      <FormTextField
        form={form}
        name="sku"
        kind="code"
        next={part ? 'min_level' : 'on_hand'}
        label={t('parts.fields.sku')}
      />
      <Section title={t('parts.title')} />
      <FormChoiceField
        form={form}
        name="unit"
        label={t('parts.fields.unit')}
        options={UNITS.map(value => ({
          value,
          label: t(`parts.units.${value}`),
          icon: value === 'litre' ? 'water-outline' : 'cube-outline',
        }))}
      />
      <Row align="flex-start" gap="md">
        {!part && (
          <FormTextField
            flex
            form={form}
            name="on_hand"
            kind="decimal"
            next="min_level"
            label={t('parts.fields.openingStock')}
          />
        )}
        <FormTextField
          flex
          form={form}
          name="min_level"
          kind="decimal"
          next="cost"
          label={t('parts.fields.minLevel')}
          hint={t('parts.form.minLevelHint')}
        />
      </Row>
      <Section
        title={t('parts.form.prices')}
        detail={isTaxed ? t('parts.form.beforeTax') : undefined}
      />
      <Row align="flex-start" gap="md">
        <FormMoneyField
          flex
          form={form}
          name="cost"
          next="price"
          label={t('parts.fields.cost')}
          {...currencyFormat}
        />
        <FormMoneyField
          flex
          form={form}
          name="price"
          onSubmit={save}
          label={t('parts.fields.price')}
          {...currencyFormat}
        />
      </Row>
      {cost && price?.lt(cost) && <Notice tone="amber" message={t('parts.form.belowCost')} />}
      {part && <Notice tone="blue" message={t('parts.form.stockNotice')} />}
      <DiscardGuard isDirty={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
