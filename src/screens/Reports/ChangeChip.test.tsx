import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../dev/testing';
import { ChangeChip } from './ChangeChip';

it.each([
  ['150.00', 'Up 50%'],
  ['-20.00', 'Down 120%'],
  ['100.20', 'No change'],
])('describes %s against 100.00 as %s', async (current, expected) => {
  await renderWithProviders(<ChangeChip current={current} previous="100.00" />);

  expect(screen.getByText(expected)).toBeTruthy();
});

it('shows no percentage against a previous value of zero', async () => {
  await renderWithProviders(<ChangeChip current="150.00" previous="0.00" />);

  expect(screen.queryByText(/%/)).toBeNull();
});
