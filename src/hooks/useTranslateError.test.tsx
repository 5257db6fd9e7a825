import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../dev/testing';
import { AppText } from '../components';
import { i18n } from '../i18n';
import { useTranslateError } from './useTranslateError';

function ErrorText({ code, params = {} }) {
  return <AppText>{useTranslateError()({ status: 409, code, params, fieldErrors: [] })}</AppText>;
}

it("shows an amount in the workshop's currency", async () => {
  i18n.addResource('en', 'translation', 'errors.forbidden', 'Over {{balance, money}}.');
  await renderWithProviders(<ErrorText code="forbidden" params={{ balance: '1230.5' }} />);
  expect(screen.getByText('Over SAR 1,230.50.')).toBeOnTheScreen();
});

it('shows a general message for an unknown code', async () => {
  await renderWithProviders(<ErrorText code="code_of_newer_server" />);
  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
