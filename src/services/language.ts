import { i18n, type Language } from '../i18n';
import { languageChosen } from '../redux/settingsSlice';
import type { AppThunk } from '../redux/store';

/** Applies the chosen language, else the device's. A change of direction restarts the app. */
export function applyLanguage(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { deviceServices: { locale } }) => {
    const deviceLanguage = locale.getDeviceLocale().startsWith('ar') ? 'ar' : 'en';
    const language = getState().settings.language ?? deviceLanguage;
    await i18n.changeLanguage(language);
    await locale.applyLayoutDirection(language === 'ar' ? 'rtl' : 'ltr');
  };
}

export function chooseLanguage(language: Language): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage }) => {
    dispatch(languageChosen(language));
    await flushStorage();
    await dispatch(applyLanguage());
  };
}
