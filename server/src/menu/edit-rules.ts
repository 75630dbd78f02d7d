import { isDeepStrictEqual } from 'node:util';
import type { Problem } from '@tableside/core/dish-problems';
import { conflict, invalid, notFound } from '../http/api-error';

export function assertNoProblem([problem]: Problem[]): void {
  if (problem) throw invalid(problem.path, problem.message);
}

/** Refuses an edit that started from values which the record no longer has. */
export function assertAsItWas<T extends object>(
  current: T,
  was: Partial<T> | undefined,
  noun: string,
): void {
  if (!isDeepStrictEqual({ ...current, ...was }, current))
    throw conflict('edit_conflict', `Someone else has changed this ${noun}.`);
}

/** The records whose place changes when those named come first, in that order. */
export function reordered<T extends { id: string; sort: number }>(
  records: readonly T[],
  ids: readonly string[],
  noun: string,
): T[] {
  const rest = new Map(records.map((record) => [record.id, record]));
  const named = ids.map((id) => {
    const record = rest.get(id);
    if (!record) throw notFound(noun);
    rest.delete(id);
    return record;
  });
  return [...named, ...rest.values()].flatMap((record, sort) =>
    record.sort === sort ? [] : [{ ...record, sort }],
  );
}
