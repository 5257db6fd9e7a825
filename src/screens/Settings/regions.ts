import moment from 'moment-timezone';
import type { PickerOption } from '../../components';
import { i18n } from '../../i18n';
import { regions } from '../../i18n/en/regions';
import type { CountryPreset } from '../../services/api/generated';
import { formatPercent, getCurrencySymbol, joinDetails } from '../../utils';

export const SAUDI_ARABIA = 'SA';
/** The picker's value for a workshop that sets its own currency, tax and time zone. */
export const OTHER_COUNTRY = 'other';

function getCountryName(country: string): string {
  if (!(country in regions.countries)) return country;
  return i18n.t(`regions.countries.${country as keyof typeof regions.countries}`);
}

/** Returns the zone's city, which is translated for the zones of the country presets. */
export function getTimeZoneName(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  if (!(city in regions.cities)) return city.replace(/_/g, ' ');
  return i18n.t(`regions.cities.${city as keyof typeof regions.cities}`);
}

function describeTax({ tax_name: name, tax_rate: rate }: CountryPreset): string {
  if (Number(rate) === 0) return i18n.t('settings.tax.noTax');
  return i18n.t('settings.tax.presetTax', { name, rate: formatPercent(rate) });
}

/** Lists the country of `deviceTimeZone` first. */
export function listCountryOptions(
  presets: CountryPreset[],
  deviceTimeZone = moment.tz.guess(),
): PickerOption[] {
  const localPresets = presets.filter(preset => preset.time_zone === deviceTimeZone);
  const presetOptions = [...new Set([...localPresets, ...presets])].map(preset => ({
    value: preset.country,
    label: getCountryName(preset.country),
    description: joinDetails(getCurrencySymbol(preset.currency), describeTax(preset)),
  }));
  const otherOption = {
    value: OTHER_COUNTRY,
    label: i18n.t('settings.tax.otherCountry'),
    description: i18n.t('settings.tax.otherCountryHint'),
  };
  return [...presetOptions, otherOption];
}

/** Lists the zones of the presets first, then those of all other countries. */
export function listTimeZoneOptions(presets: CountryPreset[]): PickerOption[] {
  const countryZones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  const timeZones = new Set([
    ...presets.map(preset => preset.time_zone),
    ...countryZones.sort(),
    'UTC',
  ]);
  return [...timeZones].map(timeZone => ({
    value: timeZone,
    label: getTimeZoneName(timeZone),
    description: timeZone.replace(/_/g, ' '),
  }));
}
