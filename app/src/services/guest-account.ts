import { skipToken, useQuery } from '@tanstack/react-query';
import { useConnection } from '../live/hooks';
import { useSignedIn } from './credentials';
import { keys } from './query-keys';

/** Records on the guest's Session that they are signed in, and says as whom. */
export function useGuestAccount() {
  const { request } = useConnection();
  const identity = useSignedIn();
  return useQuery({
    // Not the token itself: keys can be written to storage that is not secret.
    queryKey: [...keys.account, identity?.cacheId],
    queryFn: identity
      ? () =>
          request('POST /sessions/current/account', {
            body: { accountToken: identity.token },
          })
      : skipToken,
    staleTime: 'static',
  });
}
