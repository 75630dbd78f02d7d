import { zodResolver } from '@hookform/resolvers/zod';
import { StockLinksInput, type Dish } from '@tableside/core/api';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog } from '../../../components/form/FormDialog';
import { useStaffName } from '../../../services/formats';
import { useEditDish } from '../../../services/menu-editor';
import { changedMeanwhile, dishInConflict } from './edit-conflicts';
import { same } from './merge-edits';
import { StockLinksFields } from './StockLinksFields';

const resolver = zodResolver(z.object({ stockLinks: StockLinksInput }));

/** What a dish uses from stock, for those who may edit nothing else of it. */
export function StockLinksDialog({
  dish,
  onClose,
}: {
  dish: Dish;
  onClose: () => void;
}) {
  const [base, setBase] = useState(dish);
  const form = useForm({
    resolver,
    defaultValues: { stockLinks: base.stockLinks },
  });
  const edit = useEditDish();

  async function save(
    links: Pick<Dish, 'stockLinks'>,
    rev = base.rev,
  ): Promise<void> {
    try {
      await edit.mutateAsync({
        params: { id: dish.id },
        body: { ...links, seenRev: rev },
      });
    } catch (error) {
      const theirs = dishInConflict(error);
      if (same(theirs.stockLinks, base.stockLinks))
        return save(links, theirs.rev);
      setBase(theirs);
      throw changedMeanwhile('these links');
    }
  }

  return (
    <FormDialog
      title={`Stock for ${useStaffName()(dish.names)}`}
      form={form}
      onSave={(links) => save(links)}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <StockLinksFields />
      </FormProvider>
    </FormDialog>
  );
}
