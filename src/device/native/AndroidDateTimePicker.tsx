import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../types';

type DialogMode = 'date' | 'time';

/** Android has separate date and time dialogs, so `datetime` opens one after the other. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, minimumDate, maximumDate, onConfirm, onCancel } = props;

  // The time dialog has no bounds of its own.
  function clampDate(date: Date): Date {
    if (minimumDate && date < minimumDate) {
      return minimumDate;
    }
    return maximumDate && date > maximumDate ? maximumDate : date;
  }

  function openDialog(dialogMode: DialogMode, value: Date): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: props.timeZone,
      is24Hour: true,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => {
        if (mode === 'datetime' && dialogMode === 'date') {
          openDialog('time', date);
        } else {
          onConfirm(clampDate(date));
        }
      },
      onDismiss: onCancel,
      onError: onCancel,
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    openDialog(mode === 'time' ? 'time' : 'date', props.value),
  );

  useEffect(() => {
    openFirstDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
