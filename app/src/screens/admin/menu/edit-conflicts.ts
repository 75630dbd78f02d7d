import { Dish } from '@tableside/core/api';
import { useState } from 'react';
import { ApiError, hasCode } from '../../../services/api-error';

/** The dish as someone else has left it. Any other failure is thrown on. */
export function dishInConflict(error: unknown): Dish {
  if (!hasCode(error, 'edit_conflict')) throw error;
  return Dish.parse(error.body.dish);
}

export const changedMeanwhile = (what: string): ApiError =>
  new ApiError('refused', {
    code: 'edit_conflict',
    message: `Someone else changed ${what} while you were editing. Save again to replace their change, or cancel to see it.`,
  });

/** Sends an edit with the record as it was opened. Once the editor has been warned, it goes without. */
export function useGuardedEdit(what: string) {
  const [warned, setWarned] = useState(false);
  return async <T>(was: T, send: (was: T | undefined) => Promise<unknown>) => {
    try {
      await send(warned ? undefined : was);
    } catch (error) {
      if (!hasCode(error, 'edit_conflict')) throw error;
      setWarned(true);
      throw changedMeanwhile(what);
    }
  };
}
