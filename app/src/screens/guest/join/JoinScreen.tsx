import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import type { RootScreenProps } from '../../../navigation/routes';

export function JoinScreen({ navigation }: RootScreenProps<'Join'>) {
  return (
    <Page title="Join your table">
      <Button
        look="plain"
        label="Staff sign-in"
        onPress={() => navigation.navigate('SignIn')}
      />
    </Page>
  );
}
