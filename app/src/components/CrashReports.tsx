import { useEffect } from 'react';
import { useServerInfo } from '../services/reads';
import { lastCrash } from './ErrorBoundary';

/** Sentry's code is fetched only when the server names a DSN. */
export function CrashReports() {
  const dsn = useServerInfo().data?.sentryDsn;
  useEffect(() => {
    if (dsn)
      import('../platform/crash-reporter').then(
        ({ reportCrashesTo }) => reportCrashesTo(dsn, lastCrash),
        () => {},
      );
  }, [dsn]);
  return null;
}
