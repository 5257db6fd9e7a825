import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Gradient, IconButton, PressableScale, Row, Stack } from '../../components';
import { createThemedStyles, radii, spacing } from '../../constants';
import { useFormatters } from '../../hooks';
import { useListAppointmentDaysQuery } from '../../services/api/generated';
import { addDays, getDaysFromToday } from '../../utils';

interface WeekStripProps {
  /** `YYYY-MM-DD` */
  date: string;
  onChange: (date: string) => void;
}

const WEEK_LENGTH = 7;
const MAX_DOT_COUNT = 3;

/** The seven days around `date`. Weeks are counted from today, so the first one looks ahead. */
export function WeekStrip({ date, onChange }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone, getToday, formatMonth, formatWeekday, formatLongDate } = useFormatters();
  const today = getToday();
  const weekIndex = Math.floor(getDaysFromToday(date, timeZone) / WEEK_LENGTH);
  const from = addDays(today, weekIndex * WEEK_LENGTH);
  const days = Array.from({ length: WEEK_LENGTH }, (_, index) => addDays(from, index));
  const bookedDays = useListAppointmentDaysQuery({ from, to: addDays(from, WEEK_LENGTH - 1) })
    .currentData?.items;

  function renderDay(day: string): ReactElement {
    const isSelected = day === date;
    const count = bookedDays?.find(booked => booked.date === day)?.appointment_count ?? 0;
    const highlightTone = day === today ? 'accent' : undefined;
    return (
      <PressableScale
        key={day}
        role="tab"
        aria-selected={isSelected}
        accessibilityLabel={`${formatLongDate(day)}, ${t('appointments.count', { count })}`}
        haptic="selection"
        style={[styles.day, isSelected && styles.selectedDay]}
        onPress={() => onChange(day)}
      >
        {isSelected && <Gradient kind="button" />}
        <AppText
          variant="micro"
          isCentered
          numberOfLines={1}
          tone={isSelected ? 'onBrand' : (highlightTone ?? 'secondary')}
        >
          {formatWeekday(day)}
        </AppText>
        <AppText variant="heading" isCentered tone={isSelected ? 'onBrand' : highlightTone}>
          {String(Number(day.slice(-2)))}
        </AppText>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(count, MAX_DOT_COUNT) }, (_, index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </View>
      </PressableScale>
    );
  }

  return (
    <Stack gap="none">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('appointments.previousWeek')}
          onPress={() => onChange(addDays(date, -WEEK_LENGTH))}
        />
        <AppText variant="bodyStrong">{formatMonth(date)}</AppText>
        <IconButton
          icon="chevron-forward"
          label={t('appointments.nextWeek')}
          onPress={() => onChange(addDays(date, WEEK_LENGTH))}
        />
      </Row>
      <View role="tablist" style={styles.week}>
        {days.map(renderDay)}
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', gap: 3, paddingBottom: spacing.xs },
  day: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selectedDay: { borderColor: colors.brand },
  dots: { height: 5, flexDirection: 'row', justifyContent: 'center', gap: 2 },
  dot: { width: 5, borderRadius: radii.pill, backgroundColor: colors.brand },
  selectedDot: { backgroundColor: colors.onBrand },
}));
