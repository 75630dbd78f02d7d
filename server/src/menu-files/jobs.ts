import type { ApiErrorBody } from '@tableside/core/api';
import type { writeMenu } from './export/write-menu';
import type { planImport } from './plan/plan-import';

interface Jobs {
  import: typeof planImport;
  export: typeof writeMenu;
}

export type JobKind = keyof Jobs;
export type JobInput<Kind extends JobKind> = Parameters<Jobs[Kind]>[0];
export type JobResult<Kind extends JobKind> = Awaited<ReturnType<Jobs[Kind]>>;

export type JobMessage = {
  [Kind in JobKind]: { kind: Kind; input: JobInput<Kind> };
}[JobKind];

export type JobAnswer<Result> =
  | { result: Result }
  | { refusal: ApiErrorBody; status: number }
  | { fault: unknown };
