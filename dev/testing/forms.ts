import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderWithProviders';

/** Presses the button, and waits for the sheet or request that it starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1000);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
