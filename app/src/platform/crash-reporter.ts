import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { Observable } from '../live/observable';

/** Quoted text may be a guest's note; a table's path, a query or a long run of letters may be a secret. */
const PRIVATE = /"[^"]*"|“[^”]*”|\/t\/\w+|\?\S+|[\w-]{40,}|\S+@\S+/g;
const redact = (text?: string) => text?.replace(PRIVATE, '[removed]');

/** Keeps only what is listed, so that nothing that the SDK gathers can slip through. */
function scrub({
  event_id,
  timestamp,
  platform,
  level,
  release,
  sdk,
  exception,
}: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(
    ({ type, value, mechanism, stacktrace }) => ({
      type,
      value: redact(value),
      mechanism: mechanism && {
        type: mechanism.type,
        handled: mechanism.handled,
      },
      stacktrace: {
        frames: stacktrace?.frames?.map(
          ({ filename, function: name, lineno, colno }) => ({
            filename:
              filename?.endsWith('js') || filename?.endsWith('bundle')
                ? filename
                : 'page',
            function: name,
            lineno,
            colno,
          }),
        ),
      },
    }),
  );
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    sdk,
    exception: { values },
  };
}

export function reportCrashesTo(
  dsn: string,
  lastCrash: Observable<unknown>,
): void {
  init({
    dsn,
    // The native SDKs would send events of their own, past `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
  const report = () =>
    lastCrash.get() !== undefined && captureException(lastCrash.get());
  report();
  lastCrash.subscribe(report);
}
