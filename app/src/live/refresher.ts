import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { keys, type KeyRoot } from '../services/query-keys';

/** Every move of every item changes the reports, which are costly to work out. */
const REPORTS_PAUSE_MS = 3000;

export function createRefresher(queryClient: QueryClient) {
  /** The roots being refetched, and whether each has changed again since. */
  const running = new Map<KeyRoot, boolean>();

  async function refetch(queryKey?: QueryKey): Promise<void> {
    // Invalidating restarts a refetch but only joins a first load, whose answer may predate the change.
    const firstLoads = queryClient.isFetching({
      queryKey,
      predicate: (query) => query.state.data === undefined,
    });
    await queryClient.invalidateQueries({ queryKey });
    if (firstLoads > 0) await queryClient.invalidateQueries({ queryKey });
  }

  /** A burst of frames costs two refetches, and cannot starve one by restarting it. */
  async function refreshRoot(root: KeyRoot): Promise<void> {
    if (running.has(root)) return void running.set(root, true);
    do {
      running.set(root, false);
      await refetch(root);
      if (root === keys.reports)
        await new Promise((resume) => setTimeout(resume, REPORTS_PAUSE_MS));
    } while (running.get(root));
    running.delete(root);
  }

  return {
    refresh: (...roots: KeyRoot[]) =>
      roots.forEach((root) => void refreshRoot(root)),
    refreshAll: () => refetch(),
  };
}
export type Refresher = ReturnType<typeof createRefresher>;
