import { normaliseTableCode } from '@tableside/core/table-code';
import { useEffect, useState } from 'react';
import { Loading } from '../../../components/States';
import { Redirect } from '../../../navigation/Redirect';
import type { RootScreenProps } from '../../../navigation/routes';
import { takeFirstScreen } from '../../../platform/first-screen';
import { useVisit } from '../../../services/credentials';
import { useJoinTable } from '../../../services/visit';
import { JoinForm } from './JoinForm';

/** A table's link joins by itself, unless this device has been to that table: an ended visit asks for a tap. */
export function TableLinkScreen({ route }: RootScreenProps<'TableLink'>) {
  const code = normaliseTableCode(route.params.code);
  const known = useVisit()?.code === code;
  const joining = useJoinTable();
  const { mutate: join } = joining;
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (known) return;
    join(code, {
      onError() {
        takeFirstScreen();
        setFailed(true);
      },
    });
  }, [known, code, join]);

  if (known || joining.isSuccess) return <Redirect to="Guest" />;
  return failed ? <JoinForm joining={joining} /> : <Loading />;
}
