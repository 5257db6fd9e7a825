import moment from 'moment-timezone';
import { useEffect, useRef, useState, type FormEvent, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/device';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };
const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm', datetime: 'YYYY-MM-DDTHH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, timeZone, minimumDate, maximumDate } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [inputValue, setInputValue] = useState(formatDate(value));

  useEffect(() => dialogRef.current?.showModal(), []);

  function formatDate(date: Date, format = INPUT_FORMATS[mode]): string {
    return moment.tz(date, timeZone).locale('en').format(format);
  }

  function formatBound(date: Date | undefined): string | undefined {
    return date && mode !== 'time' ? formatDate(date) : undefined;
  }

  // Like the phones' pickers, it keeps the part of `value` that the mode does not edit.
  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    const localDateTime = {
      date: `${inputValue}T${formatDate(value, INPUT_FORMATS.time)}`,
      time: `${formatDate(value, INPUT_FORMATS.date)}T${inputValue}`,
      datetime: inputValue,
    }[mode];
    props.onConfirm(moment.tz(localDateTime, timeZone).toDate());
  }

  return (
    <dialog ref={dialogRef} className="date-dialog" onCancel={props.onCancel}>
      <form onSubmit={handleSubmit}>
        <h2>{props.title}</h2>
        <input
          required
          aria-label={props.title}
          data-testid="date-time-input"
          type={INPUT_TYPES[mode]}
          min={formatBound(minimumDate)}
          max={formatBound(maximumDate)}
          value={inputValue}
          onChange={event => setInputValue(event.target.value)}
        />
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
        <button type="submit" data-testid="date-time-confirm">
          {props.confirmLabel}
        </button>
      </form>
    </dialog>
  );
}
