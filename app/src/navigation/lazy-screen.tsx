import { useEffect, useState, type ComponentType } from 'react';
import { Failure, Loading } from '../components/States';
import { ApiError } from '../services/api-error';

const UNREACHABLE = new ApiError('noAnswer', {
  code: 'unreachable',
  message: 'No connection',
});

/**
 * A screen whose code is fetched when it is first shown. `React.lazy` would remember a failed
 * fetch for good; this offers a retry.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
) {
  let loaded: { Screen: ComponentType<Props> } | undefined;

  return function LazyScreen(props: Props) {
    const [state, setState] = useState<typeof loaded | 'failed'>(loaded);
    useEffect(() => {
      if (state) return;
      load().then(
        (Screen) => setState((loaded = { Screen })),
        (error: unknown) => {
          console.error(error);
          setState('failed');
        },
      );
    }, [state]);

    if (state === 'failed')
      return (
        <Failure error={UNREACHABLE} onRetry={() => setState(undefined)} />
      );
    return state ? <state.Screen {...props} /> : <Loading />;
  };
}
