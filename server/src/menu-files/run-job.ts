import { fork } from 'node:child_process';
import { ApiError, tooLarge, tooOften } from '../http/api-error';
import type { JobAnswer, JobInput, JobKind, JobResult } from './jobs';

const MOST_HEAP_MB = 512;
const LONGEST_MS = 30_000;
const MOST_WAITING = 8;

const isBuilt = !import.meta.url.endsWith('.ts');
const WORKER = new URL(
  `./menu-file.worker.${isBuilt ? 'js' : 'ts'}`,
  import.meta.url,
);

const overrun = () =>
  tooLarge(
    'This takes too much time or memory. Split the file, or copy the menu into a new one.',
  );

/**
 * A process and not a thread: running out of memory in one large allocation ends a thread's whole
 * process, and the spreadsheet libraries leave memory with it.
 */
function inOwnProcess<Kind extends JobKind>(
  kind: Kind,
  input: JobInput<Kind>,
): Promise<JobResult<Kind>> {
  return new Promise((resolve, reject) => {
    const child = fork(WORKER, {
      execArgv: [
        `--max-old-space-size=${MOST_HEAP_MB}`,
        ...(isBuilt ? [] : ['--import', 'tsx']),
      ],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: LONGEST_MS,
      killSignal: 'SIGKILL',
    });
    child.on('error', reject);
    child.once('close', (code, signal) =>
      reject(
        signal
          ? overrun()
          : new Error(`The menu file worker exited with code ${code}.`),
      ),
    );
    child.once('message', (answer: JobAnswer<JobResult<Kind>>) => {
      child.kill('SIGKILL');
      if ('result' in answer) return resolve(answer.result);
      if ('fault' in answer)
        return reject(
          new Error('The menu file worker failed.', { cause: answer.fault }),
        );
      const { code, message, ...details } = answer.refusal;
      reject(new ApiError(answer.status, code, message, details));
    });
    // A worker that dies before reading this is reported when it closes.
    child.send({ kind, input }, () => undefined);
  });
}

/** Runs file work away from the server's event loop, one job at a time, so that orders keep flowing. */
export function createJobRunner() {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  return function runJob<Kind extends JobKind>(
    kind: Kind,
    input: JobInput<Kind>,
  ): Promise<JobResult<Kind>> {
    if (waiting >= MOST_WAITING)
      throw tooOften(
        'Other menu files are being read. Try again in a moment.',
        5000,
      );
    waiting++;
    const result = last
      .then(() => inOwnProcess(kind, input))
      .finally(() => waiting--);
    last = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
}
