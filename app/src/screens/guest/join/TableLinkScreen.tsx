import { normaliseTableCode } from '@tableside/core/table-code';
import { useEffect } from 'react';
import { Failure, Loading } from '../../../components/States';
import { Redirect } from '../../../navigation/Redirect';
import type { RootScreenProps } from '../../../navigation/routes';
import { useVisit } from '../../../services/credentials';
import { useJoinTable } from '../../../services/visit';

export function TableLinkScreen({ route }: RootScreenProps<'TableLink'>) {
  const code = normaliseTableCode(route.params.code);
  const known = useVisit()?.code === code;
  const { mutate: join, error } = useJoinTable();
  useEffect(() => {
    if (!known) join(code);
  }, [known, code, join]);

  if (known) return <Redirect to="Guest" />;
  return error ? (
    <Failure error={error} onRetry={() => join(code)} />
  ) : (
    <Loading />
  );
}
