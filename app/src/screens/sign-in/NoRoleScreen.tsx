import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/hooks';
import { useSignOut } from '../../services/sign-out';
import { useVisit } from '../../services/credentials';
import { useAccount } from '../../services/reads';
import { Memberships } from './Memberships';
import { SignInBackdrop } from './SignInBackdrop';

export function NoRoleScreen() {
  const navigation = useAppNavigation();
  const { data: account, refetch, isFetching } = useAccount();
  const signOut = useSignOut();
  const seated = useVisit()?.expired === false;
  return (
    <SignInBackdrop title="You’re signed in">
      <Text centred>
        {account?.email
          ? `To work at a restaurant, ask its admin to invite ${account.email}.`
          : 'To work at a restaurant, sign out and use the email address that its admin invited.'}
      </Text>
      {account && <Memberships account={account} />}
      <Button
        size="large"
        label={seated ? 'Back to my table' : 'Join a table'}
        onPress={() => navigation.navigate(seated ? 'Guest' : 'Join')}
      />
      <Button
        look="outlined"
        label="Check for an invitation"
        busy={isFetching}
        onPress={() => void refetch()}
      />
      <Button
        look="plain"
        label="Sign out"
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </SignInBackdrop>
  );
}
