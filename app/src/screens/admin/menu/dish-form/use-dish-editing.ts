import type { Dish } from '@tableside/core/api';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../../../../components/form/use-submit';
import { showToast } from '../../../../components/Toast';
import { useAppNavigation } from '../../../../navigation/hooks';
import type { StaffParams } from '../../../../navigation/routes';
import type { EditableMenu } from '../../../../services/menu-editor';
import type { Side } from '../merge-edits';
import { toDraft, type DishDraft } from './dish-draft';
import { draftProblems, draftResolver } from './draft-problems';
import { useSaveDish, type Conflict } from './use-save-dish';

export type DishTarget = NonNullable<StaffParams['DishEditor']>;

/** What the form starts from. It is read once: later changes by others are merged when saving. */
function opening(
  menu: EditableMenu,
  { dishId, copyOf, categoryId }: DishTarget,
) {
  const { defaultLang } = menu.restaurant;
  const langs = menu.languages.map(({ code }) => code);
  const dish = menu.dishes.find(({ id }) => id === dishId);
  const source = menu.dishes.find(({ id }) => id === copyOf);
  // A copy needs a name of its own, so the old one's translations do not carry over.
  const copy = source && {
    ...source,
    names: { [defaultLang]: `${source.names[defaultLang]} (copy)` },
  };
  const blank = { categoryId: categoryId ?? menu.categories[0]?.id };
  return { langs, dish, source, opened: toDraft(dish ?? copy ?? blank, langs) };
}

export function useDishEditing(menu: EditableMenu, target: DishTarget) {
  const navigation = useAppNavigation();
  const [{ langs, dish, source, opened }] = useState(() =>
    opening(menu, target),
  );
  const form = useForm<DishDraft>({
    defaultValues: opened,
    resolver: draftResolver(menu),
  });
  const { create, update, merge } = useSaveDish(menu, langs);
  const [lang, setLang] = useState(menu.restaurant.defaultLang);
  const [conflict, setConflict] = useState<Conflict>();
  const base = useRef(dish);
  const settled = useRef(false);
  const addAnother = useRef(false);
  const gone =
    !!target.dishId && !menu.dishes.some(({ id }) => id === target.dishId);

  // One field's change can mend another's error, as a second choice does for "At most 2".
  const { subscribe, trigger, formState } = form;
  const { isSubmitted } = formState;
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({
      formState: { values: true },
      callback: () => void trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);

  function leave(saved?: Dish) {
    settled.current = true;
    if (saved && addAnother.current)
      navigation.replace('DishEditor', { categoryId: saved.categoryId });
    else navigation.goBack();
  }

  const { submit, busy, failure } = useSubmit(form, async (draft) => {
    const outcome =
      base.current && !gone
        ? await update(base.current, draft)
        : await create(draft, source);
    if ('clashes' in outcome) return setConflict(outcome);
    showToast(`Saved ${outcome.names[menu.restaurant.defaultLang]}`);
    leave(outcome);
  });

  function save(thenAddAnother = false) {
    addAnother.current = thenAddAnother;
    const paths = draftProblems(form.getValues(), menu).map(({ path }) => path);
    const faulty = langs.find((code) =>
      paths.some((path) => path.endsWith(`.${code}`)),
    );
    if (faulty) setLang(faulty);
    submit();
  }

  function resolve(winner: Side) {
    if (!conflict || !base.current) return;
    form.reset(
      merge(base.current, form.getValues(), conflict.theirs, winner).merged,
    );
    base.current = conflict.theirs;
    setConflict(undefined);
    save();
  }

  return {
    ...{ form, dish, gone, opened, settled, langs, lang, setLang },
    ...{ save, busy, failure, leave },
    conflict: conflict && {
      ...conflict,
      onChoose: resolve,
      onClose: () => setConflict(undefined),
    },
  };
}
