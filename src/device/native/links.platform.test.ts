import { Linking } from 'react-native';

import { links } from './links';

it('dials a phone number without its formatting', async () => {
  await links.dialPhoneNumber('+966 (50) 123-4567');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+966501234567');
});

it('returns false when no app handles a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity found'));
  await expect(links.openUrl('mailto:sara@miftah.example')).resolves.toBe(false);
});

it('passes an incoming link to the listener', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);
  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: 'miftah://approvals/token' });
  expect(listener).toHaveBeenCalledWith('miftah://approvals/token');
});
