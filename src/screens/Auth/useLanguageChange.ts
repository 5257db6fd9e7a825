import { useTranslation } from 'react-i18next';
import type { Action } from '../../components';
import { useSessionActions } from '../../hooks';
import { getLanguage, type Language } from '../../i18n';
import { useAppSelector } from '../../redux/hooks';
import { selectUserId } from '../../redux/sessionSlice';
import { useUpdateProfileMutation } from '../../services/api/generated';

/** Returns a function that sets the app's language and, with a connection, that of the emails. */
export function useLanguageChange(): (language: Language) => Promise<void> {
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const { chooseLanguage } = useSessionActions();
  const [updateProfile] = useUpdateProfileMutation();
  return async language => {
    if (isSignedIn) await updateProfile({ profileUpdate: { locale: language } });
    await chooseLanguage(language);
  };
}

export function useLanguageToggle(): Action {
  const { t } = useTranslation();
  const changeLanguage = useLanguageChange();
  return {
    icon: 'language-outline',
    label: t('shell.otherLanguage'),
    onPress: () => changeLanguage(getLanguage() === 'ar' ? 'en' : 'ar'),
  };
}
