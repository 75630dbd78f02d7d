import type { Account } from '@tableside/core/api';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Row, Rows } from '../../components/Row';
import {
  useDeclineInvitation,
  useSwitchRestaurant,
} from '../../services/accounts';
import { roleList } from '../role-names';

/** The person's restaurants and invitations. */
export function Memberships({ account }: { account: Account }) {
  const [switchTo, decline] = [useSwitchRestaurant(), useDeclineInvitation()];
  if (account.memberships.length === 0) return null;
  return (
    <>
      <Rows>
        {account.memberships.map(
          ({ restaurantId, restaurantName, roles, accepted }) => (
            <Row
              key={restaurantId}
              title={restaurantName}
              detail={`${accepted ? '' : 'Invites you as '}${roleList(roles)}`}
            >
              {!accepted && (
                <Button
                  look="plain"
                  label="Decline"
                  onPress={() => decline.mutate({ body: { restaurantId } })}
                />
              )}
              {restaurantId !== account.restaurantId && (
                <Button
                  label={accepted ? 'Open' : 'Accept'}
                  busy={switchTo.isPending}
                  onPress={() => switchTo.mutate(restaurantId)}
                />
              )}
            </Row>
          ),
        )}
      </Rows>
      <FailureNotice error={switchTo.error ?? decline.error} />
    </>
  );
}
