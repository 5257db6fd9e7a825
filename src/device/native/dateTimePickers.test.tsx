import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../dev/testing/fakeDeviceServices';
import { DeviceServicesProvider } from '../DeviceServicesProvider';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const initialDate = new Date('2027-01-10T06:00Z');
const pickedDate = new Date('2027-01-12T06:00Z');

function renderPicker(Picker, overrides = {}) {
  const props = {
    mode: 'date',
    value: initialDate,
    timeZone: 'Asia/Riyadh',
    locale: 'en',
    title: 'Due date',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(
    <DeviceServicesProvider deviceServices={createFakeDeviceServices()}>
      <Picker {...props} />
    </DeviceServicesProvider>,
  );
  return props;
}

describe('iOS', () => {
  it('confirms the selected date', () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate);
    fireEvent.press(screen.getByText('Done'));
    expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
  });

  it('reports cancellation', () => {
    const { onCancel } = renderPicker(IosDateTimePicker);
    fireEvent.press(screen.getByText('Cancel'));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('Android', () => {
  const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it('opens the time dialog on the picked date, in the given zone', () => {
    renderPicker(AndroidDateTimePicker, { mode: 'datetime' });
    getOpenDialog().onValueChange({}, pickedDate);
    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      value: pickedDate,
      timeZoneName: 'Asia/Riyadh',
    });
  });

  it('confirms the picked date', () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker);
    getOpenDialog().onValueChange({}, pickedDate);
    expect(onConfirm).toHaveBeenCalledWith(pickedDate);
  });

  it('clamps a time before minimumDate', () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker, {
      mode: 'time',
      minimumDate: initialDate,
    });
    getOpenDialog().onValueChange({}, new Date('2027-01-10T05:00Z'));
    expect(onConfirm).toHaveBeenCalledWith(initialDate);
  });

  it('reports dismissal', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker);
    getOpenDialog().onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
