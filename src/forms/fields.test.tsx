import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import {
  applyFieldErrors,
  FormDateTimeField,
  FormTextField,
  optional,
  textSchema,
  useZodForm,
} from '.';
import { createFakeDeviceServices } from '../../dev/testing/fakeDeviceServices';
import { DeviceServicesProvider } from '../device';

const schema = z.object({
  lines: z.array(z.object({ name: textSchema() })),
  time: optional(textSchema()),
});

function renderForm() {
  const handle = {};
  function TestForm() {
    const form = useZodForm(schema, { lines: [{ name: '' }], time: '' });
    handle.form = form;
    return (
      <>
        <FormTextField
          form={form}
          name="lines.0.name"
          label="Name"
          onSubmit={form.handleSubmit(jest.fn())}
        />
        <FormDateTimeField
          form={form}
          name="time"
          label="Time"
          mode="time"
          timeZone="Asia/Riyadh"
        />
      </>
    );
  }
  render(
    <DeviceServicesProvider deviceServices={createFakeDeviceServices()}>
      <TestForm />
    </DeviceServicesProvider>,
  );
  return handle.form;
}

it('validates when the return key submits the last field', async () => {
  renderForm();
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

it('shows a server error under the field at its dotted path', async () => {
  const form = renderForm();
  await act(async () =>
    applyFieldErrors(form, [{ field: 'lines.0.name', code: 'too_short', params: { min: 3 } }]),
  );
  expect(screen.getByText('Use at least 3 characters.')).toBeOnTheScreen();
});

it('returns false when no server error matches a field', () => {
  expect(applyFieldErrors(renderForm(), [{ field: 'vin', code: 'required' }])).toBe(false);
});

it('stores a picked time in the given zone', async () => {
  const form = renderForm();
  fireEvent.press(screen.getByRole('button', { name: 'Time' }));
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-03-01T06:00:00Z')),
  );
  expect(form.getValues('time')).toBe('09:00');
});
