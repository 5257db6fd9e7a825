import type { Language } from '../i18n';

interface CalendarNames {
  months: string[];
  shortMonths: string[];
  /** Sunday first. */
  weekdays: string[];
  shortWeekdays: string[];
}

const ARABIC_MONTHS =
  'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');

/** Kept here because importing moment's Arabic locale changes its global locale and digits. */
export const CALENDAR_NAMES: Record<Language, CalendarNames> = {
  en: {
    months:
      'January February March April May June July August September October November December'.split(
        ' ',
      ),
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  },
  ar: {
    months: ARABIC_MONTHS,
    shortMonths: ARABIC_MONTHS,
    weekdays: 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' '),
    shortWeekdays: 'أحد اثنين ثلاثاء أربعاء خميس جمعة سبت'.split(' '),
  },
};
