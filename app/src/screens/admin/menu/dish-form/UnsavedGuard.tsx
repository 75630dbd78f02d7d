import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { DiscardDialog } from '../../../../components/form/DiscardDialog';
import { useAppNavigation } from '../../../../navigation/hooks';
import { useLeaveWarning } from '../../../../platform/leave-warning';
import { same } from '../merge-edits';
import type { DishDraft } from './dish-draft';
import { useDishForm } from './dish-form-context';

interface Props {
  opened: DishDraft;
  /** Set once the dish is saved or deleted, just before leaving. */
  settled: RefObject<boolean>;
}

/** Asks before unsaved work is left. It is a component so that a keystroke redraws it alone. */
export function UnsavedGuard({ opened, settled }: Props) {
  const { control } = useDishForm();
  const navigation = useAppNavigation();
  const draft = useWatch({ control });
  const [leaving, setLeaving] = useState<NavigationAction>();
  const unsaved = !same(draft, opened);

  useLeaveWarning(unsaved);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    settled.current ? navigation.dispatch(action) : setLeaving(action),
  );

  return (
    leaving && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
