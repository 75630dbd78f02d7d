import {
  combineSlices,
  configureStore,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { carts } from './carts';
import { preferences } from './preferences';

const slices = combineSlices(carts, preferences);
export type RootState = ReturnType<typeof slices>;

/** Replaces slices with what storage holds. */
export const restored = createAction<Partial<RootState>>('restored');

export function createStore() {
  return configureStore({
    reducer: (
      state: RootState | undefined,
      action: UnknownAction,
    ): RootState => {
      const next = slices(state, action);
      if (!restored.match(action)) return next;
      return {
        carts: action.payload.carts ?? next.carts,
        preferences: { ...next.preferences, ...action.payload.preferences },
      };
    },
  });
}
export type AppStore = ReturnType<typeof createStore>;
