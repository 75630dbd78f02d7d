import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/hooks';
import { useServerInfo } from '../../services/reads';
import { DemoRoles } from './DemoRoles';
import { SignInBackdrop } from './SignInBackdrop';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const navigation = useAppNavigation();
  const demo = useServerInfo().data?.demo;
  return (
    <SignInBackdrop title="Staff sign-in">
      {demo && <DemoRoles tableCode={demo.tableCode} />}
      <SignInForm />
      <Button
        look="plain"
        label="I’m a guest at a table"
        onPress={() => navigation.navigate('Join')}
      />
    </SignInBackdrop>
  );
}
