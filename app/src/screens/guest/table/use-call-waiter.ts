import { useFailureToast } from '../../../components/use-failure-toast';
import { useMakeRequest } from '../../../services/requests';

export function useCallWaiter(onSuccess?: () => void): () => void {
  const onError = useFailureToast();
  const { mutate } = useMakeRequest();
  return () => mutate({ body: { type: 'callWaiter' } }, { onSuccess, onError });
}
