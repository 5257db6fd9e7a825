import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRefusal, renderScreen } from '../../../../dev/testing';
import { buildApproval } from '../../../../dev/testing/estimates';

function renderApproval(response: unknown = buildApproval()) {
  return renderScreen(
    'Approval',
    { token: 'abc' },
    {
      routes: { 'GET /estimates/abc': response, 'POST /estimates/abc/link': { access: 'order' } },
    },
  );
}

it('starts with no line chosen and nothing to sign', async () => {
  await renderApproval();
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(screen.getByRole('button', { name: 'Sign and confirm' })).toBeDisabled();
});

it("totals in the estimate's currency, not in that of the user's own workshop", async () => {
  await renderApproval();
  fireEvent.press(screen.getByRole('button', { name: 'Approve all' }));
  expect(screen.getByTestId('estimate-total')).toHaveTextContent(/BHD\s220\.000/);
});

it('warns before signing that unanswered lines are declined', async () => {
  await renderApproval();
  fireEvent.press(screen.getAllByRole('radio', { name: 'Approve' })[0]);
  fireEvent.press(screen.getByRole('button', { name: 'Sign and confirm' }));
  await advanceTime(1000);
  expect(screen.getByText('1 item has no answer and will be declined.')).toBeOnTheScreen();
});

it('offers to call the workshop about a replaced link', async () => {
  const params = { workshop_name: 'Manama Auto', workshop_phone: '+97317000000' };
  const { device } = await renderApproval(buildRefusal(410, 'estimate_replaced', { params }));
  fireEvent.press(screen.getByRole('button', { name: 'Call the workshop' }));
  expect(device.links.dialPhoneNumber).toHaveBeenCalledWith('+97317000000');
});
