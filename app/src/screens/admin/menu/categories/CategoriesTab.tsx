import type { Category } from '@tableside/core/api';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { Row, Rows } from '../../../../components/Row';
import { Empty } from '../../../../components/States';
import { useNameIn } from '../../../../services/formats';
import {
  useOrderCategories,
  type EditableMenu,
} from '../../../../services/menu-editor';
import { dishCount } from '../../../counted';
import { dishesByCategory } from '../menu-order';
import { RecordButtons, type RecordAction } from '../RecordButtons';
import { ReorderDialog } from '../ReorderDialog';
import { TabScroll } from '../TabScroll';
import { CategoryDialog } from './CategoryDialog';
import { DeleteCategoryDialog } from './DeleteCategoryDialog';

type Open =
  | { action: 'add' }
  | { action: 'reorder' }
  | { action: RecordAction; category: Category };

export function CategoriesTab({ menu }: { menu: EditableMenu }) {
  const { categories } = menu;
  const nameOf = useNameIn(null);
  const order = useOrderCategories();
  const [open, setOpen] = useState<Open>();
  const dialog = { menu, onClose: () => setOpen(undefined) };
  const add = (
    <Button
      look="outlined"
      icon={Plus}
      label="Add category"
      onPress={() => setOpen({ action: 'add' })}
    />
  );
  const reorder = categories.length > 1 && (
    <Button
      look="outlined"
      icon={ArrowUpDown}
      label="Reorder"
      onPress={() => setOpen({ action: 'reorder' })}
    />
  );

  return (
    <TabScroll
      hint={
        categories.length > 0 &&
        'Guests see them in this order. One with nothing to serve is left out.'
      }
      actions={
        <>
          {reorder}
          {add}
        </>
      }
    >
      {categories.length === 0 ? (
        <Empty
          icon={Folder}
          title="No categories yet"
          message="They are the menu’s headings, such as Starters or Drinks."
        >
          {add}
        </Empty>
      ) : (
        <Rows>
          {dishesByCategory(menu).map(({ category, dishes }) => (
            <Row
              key={category.id}
              title={nameOf(category.names)}
              detail={[dishCount(dishes.length), category.station]
                .filter(Boolean)
                .join(' · ')}
            >
              <RecordButtons
                name={nameOf(category.names)}
                onPress={(action) => setOpen({ action, category })}
              />
            </Row>
          ))}
        </Rows>
      )}
      {open?.action === 'add' && <CategoryDialog {...dialog} />}
      {open?.action === 'edit' && (
        <CategoryDialog {...dialog} category={open.category} />
      )}
      {open?.action === 'copy' && (
        <CategoryDialog {...dialog} copyOf={open.category} />
      )}
      {open?.action === 'delete' && (
        <DeleteCategoryDialog {...dialog} category={open.category} />
      )}
      {open?.action === 'reorder' && (
        <ReorderDialog
          title="Order of categories"
          entries={categories.map(({ id, names }) => ({
            value: id,
            label: nameOf(names),
          }))}
          onSave={(ids) => order.mutateAsync({ body: { ids } })}
          onClose={dialog.onClose}
        />
      )}
    </TabScroll>
  );
}
