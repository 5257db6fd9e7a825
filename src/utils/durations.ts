import { i18n } from '../i18n';
import { getElapsedSeconds, type DateInput } from './dates';

type DurationUnit = 'days' | 'hours' | 'minutes';

function formatUnit(unit: DurationUnit, count: number): string {
  return i18n.t(`common.durations.${unit}`, { count });
}

/** Returns the non-zero parts of a duration among its two largest units, at least one minute. */
function formatDurationParts(seconds: number): [string, string?] {
  const totalMinutes = Math.max(1, Math.floor(seconds / 60));
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) {
    return [formatUnit('days', days), hours > 0 ? formatUnit('hours', hours) : undefined];
  }
  if (hours > 0) {
    return [formatUnit('hours', hours), minutes > 0 ? formatUnit('minutes', minutes) : undefined];
  }
  return [formatUnit('minutes', minutes)];
}

/** `25 min`, `1 h 20 min`, `2 days 3 h` */
export function formatDuration(seconds: number): string {
  const [major, minor] = formatDurationParts(seconds);
  return minor ? i18n.t('common.durations.pair', { major, minor }) : major;
}

/** `just now`, `42 min ago`, `in 2 h` */
export function formatRelativeTime(value: DateInput): string {
  const elapsedSeconds = getElapsedSeconds(value);
  if (Math.abs(elapsedSeconds) < 60) return i18n.t('common.time.justNow');
  const [duration] = formatDurationParts(Math.abs(elapsedSeconds));
  return i18n.t(elapsedSeconds > 0 ? 'common.time.ago' : 'common.time.fromNow', { duration });
}
