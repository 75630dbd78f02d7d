import { useMutation } from '@tanstack/react-query';
import { device } from '../platform/device';
import { serverUrl } from '../platform/server-url';
import { createClient } from './client';
import { signOut, useSignedIn } from './credentials';

/** Works from a guest's screens too. The device forgets the token even when the server cannot be told. */
export function useSignOut() {
  const token = useSignedIn()?.token;
  return useMutation({
    mutationFn: () =>
      createClient({ serverUrl, token, isOnline: device.isOnline })(
        'POST /auth/sign-out',
      ),
    onSettled: signOut,
  });
}
