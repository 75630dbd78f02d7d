import { useRead } from './api-hooks';
import { useSignedIn } from './credentials';
import { keys } from './query-keys';

/** Records on the guest's Session that they are signed in, and says as whom. */
export function useGuestAccount() {
  const identity = useSignedIn();
  return useRead(
    keys.account,
    'POST /sessions/current/account',
    { body: { accountToken: identity?.token ?? '' } },
    { enabled: identity !== null, staleTime: 'static' },
  );
}
