import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, PickerSheet, useDisclosure, type Option } from '../../components';
import { getLanguage, type Language } from '../../i18n';
import { useLanguageChange } from '../Auth/useLanguageChange';

/** Each language is named in itself, so that its speakers find it in either layout. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const changeLanguage = useLanguageChange();
  const language = getLanguage();
  return (
    <>
      <ListRow
        icon="language-outline"
        tone="blue"
        title={t('settings.language')}
        value={LANGUAGE_OPTIONS.find(option => option.value === language)?.label}
        onPress={picker.open}
      />
      <PickerSheet
        {...picker.sheetProps}
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={changeLanguage}
      />
    </>
  );
}
