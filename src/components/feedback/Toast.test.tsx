import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { advanceTime, renderWithProviders } from '../../../dev/testing';
import { showToast } from './Toast';

it('hides a dismissed toast from screen readers', async () => {
  await renderWithProviders(<View />);
  act(() => showToast('Saved'));
  await advanceTime();
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.queryByText('Saved')).toBeNull();
});
