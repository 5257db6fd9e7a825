import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../forms';
import { useWorkshop } from '../../hooks';
import { getLanguage } from '../../i18n';
import { hasArabicLetters } from '../../utils';

interface BilingualFieldProps<Values extends FieldValues, Output> extends Pick<
  FormTextFieldProps<Values, Output>,
  'form' | 'name' | 'label' | 'next' | 'onSubmit'
> {
  /** The optional Arabic text that replaces `name` for Arabic readers. */
  arabicName: Path<Values>;
  /** Shown while neither text is Arabic. */
  missingArabicHint?: string;
}

/**
 * A text and its translation. The first field is the one that this user's screens show, and the
 * second appears only where a translation exists or is of use.
 */
export function BilingualField<Values extends FieldValues, Output>({
  name,
  arabicName,
  label,
  missingArabicHint,
  ...fieldProps
}: BilingualFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { country, locale } = useWorkshop();
  const { form } = fieldProps;
  const text = String(useWatch({ control: form.control, name, exact: true }));
  const arabicText = String(useWatch({ control: form.control, name: arabicName, exact: true }));
  const [hadArabicText] = useState(arabicText !== '');
  const isArabicUser = getLanguage() === 'ar';

  if (isArabicUser && hadArabicText) {
    return (
      <>
        <FormTextField {...fieldProps} name={arabicName} label={label} />
        <FormTextField
          {...fieldProps}
          name={name}
          label={t('common.labels.inEnglish', { label })}
        />
      </>
    );
  }

  const needsTranslation =
    !hasArabicLetters(text) &&
    (isArabicUser ? /[a-z]/i.test(text) : country === 'SA' || locale === 'ar');
  return (
    <>
      <FormTextField {...fieldProps} name={name} label={label} />
      {(needsTranslation || hadArabicText || arabicText !== '') && (
        <FormTextField
          {...fieldProps}
          name={arabicName}
          isOptional
          label={t('common.labels.inArabic', { label })}
          hint={hasArabicLetters(text + arabicText) ? undefined : missingArabicHint}
        />
      )}
    </>
  );
}
