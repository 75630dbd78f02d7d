import { useJoinTable } from '../../../services/visit';
import { Redirect } from '../../../navigation/Redirect';
import { JoinForm } from './JoinForm';

export function JoinScreen() {
  const joining = useJoinTable();
  return joining.isSuccess ? (
    <Redirect to="Guest" />
  ) : (
    <JoinForm joining={joining} />
  );
}
