import { getLocalizedName, i18n } from '.';

afterEach(() => {
  jest.restoreAllMocks();
  return i18n.changeLanguage('en');
});

it('selects all six Arabic plural forms', async () => {
  await i18n.changeLanguage('ar');
  expect([0, 1, 2, 3, 11, 100].map(count => i18n.t('common.photos.count', { count }))).toEqual([
    'لا توجد صور',
    'صورة واحدة',
    'صورتان',
    '3 صور',
    '11 صورة',
    '100 صورة',
  ]);
});

it('logs a missing key as an error', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  i18n.t('common.absent');
  expect(logError).toHaveBeenCalledWith(expect.stringContaining('common.absent'));
});

it('isolates a marked Latin value in an Arabic sentence', async () => {
  await i18n.changeLanguage('ar');
  expect(i18n.t('common.states.noResultsMessage', { query: '+966 50' })).toContain(
    '\u2066+966 50\u2069',
  );
});

it('prefers name_ar in Arabic and falls back to name', async () => {
  await i18n.changeLanguage('ar');
  expect(getLocalizedName({ name: 'Battery', name_ar: 'البطارية' })).toBe('البطارية');
  expect(getLocalizedName({ name: 'Battery', name_ar: null })).toBe('Battery');
});
