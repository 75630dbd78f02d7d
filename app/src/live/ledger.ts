interface Revised {
  id: string;
  rev: number;
}

/** Far longer than any request can be under way. */
const MEMORY_MS = 10 * 60_000;

/** The newest revision seen of each record, whether or not a list still shows it. */
export function createLedger<T extends Revised>() {
  const entries = new Map<string, { record: T; turn: number; at: number }>();
  let turn = 0;

  /** False if a revision as new is already known. */
  function note(record: T): boolean {
    if ((entries.get(record.id)?.record.rev ?? -1) >= record.rev) return false;
    entries.set(record.id, { record, turn: ++turn, at: Date.now() });
    return true;
  }

  /** Runs a fetch, and tells what was noted while it was under way: its answer may predate those. */
  async function during<A>(
    fetch: () => Promise<A>,
  ): Promise<{ answer: A; meanwhile: Map<string, T> }> {
    const start = turn;
    const answer = await fetch();
    const meanwhile = new Map<string, T>();
    for (const [id, entry] of entries) {
      if (entry.turn > start) meanwhile.set(id, entry.record);
      else if (entry.at < Date.now() - MEMORY_MS) entries.delete(id);
    }
    return { answer, meanwhile };
  }

  return { note, during };
}

export function newerOf<T extends Revised>(record: T, other: T | undefined): T {
  return other && other.rev > record.rev ? other : record;
}
