import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Allergen, DietTag } from '@tableside/core/diet';

export interface Preferences {
  /** The guest's pick; null follows the phone. */
  lang: string | null;
  grid: boolean;
  diets: DietTag[];
  avoidedAllergens: Allergen[];
  /** The kitchen station that this device shows; null is all of them. */
  station: string | null;
  /** The language in which staff read dishes; null is the restaurant's default. */
  readingLang: string | null;
  sound: boolean;
}

const initialState: Preferences = {
  lang: null,
  grid: false,
  diets: [],
  avoidedAllergens: [],
  station: null,
  readingLang: null,
  sound: true,
};

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});
