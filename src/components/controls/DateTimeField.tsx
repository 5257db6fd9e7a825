import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices, type DateTimePickerProps } from '../../device';
import { getLanguage, i18n } from '../../i18n';
import { formatDate, formatTime, getToday, toLocalDate, toTimestamp } from '../../utils';
import { SelectField, type SelectFieldProps } from './SelectField';

type Mode = DateTimePickerProps['mode'];

export interface DateTimeDialogProps {
  /** Sets the format of the value: `YYYY-MM-DD`, `HH:mm` or an RFC 3339 timestamp. */
  mode: Mode;
  /** An empty string means no value. */
  value: string;
  timeZone: string;
  /** `YYYY-MM-DD` */
  minimumDate?: string;
  /** `YYYY-MM-DD` */
  maximumDate?: string;
  label: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

interface ValueCodec {
  toTimestamp(value: string, timeZone: string): string;
  fromDate(date: Date, timeZone: string): string;
  formatValue(value: string, timeZone: string): string;
}

const CODECS: Record<Mode, ValueCodec> = {
  date: {
    toTimestamp: (date, timeZone) => toTimestamp(date, '12:00', timeZone),
    fromDate: toLocalDate,
    formatValue: formatDate,
  },
  time: {
    toTimestamp: (time, timeZone) => toTimestamp(getToday(timeZone), time, timeZone),
    fromDate: formatTime,
    formatValue: time => time,
  },
  datetime: {
    toTimestamp: timestamp => timestamp,
    fromDate: date => date.toISOString(),
    formatValue: (timestamp, timeZone) =>
      i18n.t('common.time.dateAt', {
        date: formatDate(timestamp, timeZone),
        time: formatTime(timestamp, timeZone),
      }),
  },
};

/** The device's date or time picker, open while it is mounted. */
export function DateTimeDialog({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  label,
  onChange,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const codec = CODECS[mode];
  const [initialDate] = useState(() =>
    value ? new Date(codec.toTimestamp(value, timeZone)) : new Date(),
  );
  const toBound = (date: string | undefined, time: string): Date | undefined =>
    date ? new Date(toTimestamp(date, time, timeZone)) : undefined;
  return (
    <DateTimePicker
      mode={mode}
      value={initialDate}
      timeZone={timeZone}
      locale={getLanguage()}
      minimumDate={toBound(minimumDate, '00:00')}
      maximumDate={toBound(maximumDate, '23:59')}
      title={label}
      confirmLabel={t('common.actions.done')}
      cancelLabel={t('common.actions.cancel')}
      onConfirm={date => {
        onClose();
        onChange(codec.fromDate(date, timeZone));
      }}
      onCancel={onClose}
    />
  );
}

export type DateTimeFieldProps = Omit<DateTimeDialogProps, 'onClose'> &
  Omit<SelectFieldProps, 'text' | 'onPress' | 'onClear'>;

export function DateTimeField({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        text={value && CODECS[mode].formatValue(value, timeZone)}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange('') : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          value={value}
          timeZone={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          label={fieldProps.label}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
