import { useEffect, useState, type ComponentType } from 'react';
import { Failure, Loading } from '../components/States';
import { reloadApp } from '../platform/reload';
import { unreachable } from '../services/api-error';

/**
 * A screen whose code is fetched when it is first shown. If that fails, trying again reloads the
 * page: some browsers remember a failed import, and an update may have replaced the file.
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
        <Failure
          error={unreachable('noAnswer')}
          onRetry={() => reloadApp().catch(() => setState(undefined))}
        />
      );
    return state ? <state.Screen {...props} /> : <Loading />;
  };
}
