import { randomInt } from 'node:crypto';
import { LIMITS } from '@tableside/core/limits';
import {
  TABLE_CODE_ALPHABET,
  TABLE_CODE_LENGTH,
  tableCodeIn,
} from '@tableside/core/table-code';
import type { TableRow } from '../db/migrations/004-tables';
import type { Db } from '../db/schema';
import { ApiError } from '../http/api-error';
import { perMinuteLimiter } from '../http/rate-limiter';

function tableWithCode(db: Db, code: string): Promise<TableRow | undefined> {
  return db
    .selectFrom('dining_tables')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
}

export async function unusedTableCode(db: Db): Promise<string> {
  const code = Array.from(
    { length: TABLE_CODE_LENGTH },
    () => TABLE_CODE_ALPHABET[randomInt(TABLE_CODE_ALPHABET.length)],
  ).join('');
  return (await tableWithCode(db, code)) ? unusedTableCode(db) : code;
}

export const unknownCode = (): ApiError =>
  new ApiError(404, 'unknown_table_code', 'No table has this code.');

/** Finds a table by a typed code, or throws 404; 429 once the address has guessed wrong too often. */
export type TableFinder = (
  typed: string,
  ipAddress: string,
) => Promise<TableRow>;

export function createTableFinder(db: Db, clock: () => number): TableFinder {
  const wrongCodes = perMinuteLimiter(
    LIMITS.wrongTableCodesPerMinute,
    'Too many wrong table codes. Wait a minute.',
    clock,
  );
  return async (typed, ipAddress) => {
    const code = tableCodeIn(typed);
    const table = code ? await tableWithCode(db, code) : undefined;
    // Checked after the lookup, so that guesses sent together cannot all slip past.
    wrongCodes.check(ipAddress);
    if (table) return table;
    wrongCodes.take(ipAddress);
    throw unknownCode();
  };
}
