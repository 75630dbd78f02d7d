import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { preferences, type Preferences } from './preferences';
import type { RootState } from './store';

export const useAppSelector = useSelector.withTypes<RootState>();

/** Like `useState`, for a choice that this device remembers. */
export function usePreference<Name extends keyof Preferences>(name: Name) {
  const dispatch = useDispatch();
  const value = useAppSelector((state) => state.preferences[name]);
  const set = useCallback(
    (next: Preferences[Name]) =>
      void dispatch(preferences.actions.changed({ [name]: next })),
    [dispatch, name],
  );
  return [value, set] as const;
}
