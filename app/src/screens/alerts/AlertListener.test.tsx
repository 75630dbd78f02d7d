import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { TapQueueProvider } from '../../services/TapQueueProvider';
import { accountOf } from '../../testing/board';
import { renderScreen } from '../../testing/render';
import { AlertListener } from './AlertListener';

let mockPermission = { granted: true, canAskAgain: true };

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => mockPermission,
  getDevicePushTokenAsync: async () => ({ data: 'device' }),
}));

const open = () =>
  renderScreen(
    <TapQueueProvider>
      <AlertListener />
    </TapQueueProvider>,
    {
      'GET /auth/me': accountOf('waiter'),
      'GET /alerts': [],
      'POST /push-tokens': undefined,
    },
  );

test('a phone that allows notifications is registered for push', async () => {
  const { request } = open();
  await waitFor(() =>
    expect(request).toHaveBeenCalledWith('POST /push-tokens', {
      body: { token: 'device' },
    }),
  );
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('a phone that has refused them gets a banner that leads to its settings', async () => {
  mockPermission = { granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  open();
  fireEvent.press(await screen.findByRole('button', { name: 'Enable' }));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
