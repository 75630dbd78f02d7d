import { ApiError } from '../http/api-error';
import { writeMenu } from './export/write-menu';
import type { JobAnswer, JobMessage } from './jobs';
import { planImport } from './plan/plan-import';

async function answer(job: JobMessage): Promise<JobAnswer<unknown>> {
  try {
    return {
      result: await (job.kind === 'import'
        ? planImport(job.input)
        : writeMenu(job.input)),
    };
  } catch (error) {
    return error instanceof ApiError
      ? { refusal: error.body, status: error.status }
      : { fault: error };
  }
}

process.once('message', (job: JobMessage) => {
  void answer(job).then((reply) => process.send?.(reply));
});
