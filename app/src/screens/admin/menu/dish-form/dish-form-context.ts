import { createContext, use } from 'react';
import { useFormContext } from 'react-hook-form';
import type { EditableMenu } from '../../../../services/menu-editor';
import type { DishDraft } from './dish-draft';

export interface DishFormSetting {
  menu: EditableMenu;
  /** The languages that the draft has entries for. */
  langs: readonly string[];
  /** The one whose texts are showing. */
  lang: string;
}

export const DishFormContext = createContext<DishFormSetting | null>(null);

export function useDishForm() {
  const form = useFormContext<DishDraft>();
  const setting = use(DishFormContext);
  if (!setting) throw new Error('There is no DishForm above this field.');
  return { ...form, ...setting };
}
