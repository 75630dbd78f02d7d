import { QueryState } from '../../../components/States';
import type { StaffScreenProps } from '../../../navigation/routes';
import { useEditableMenu } from '../../../services/menu-editor';
import { DishForm } from './dish-form/DishForm';

export function DishEditorScreen({ route }: StaffScreenProps<'DishEditor'>) {
  const target = route.params ?? {};
  return (
    <QueryState query={useEditableMenu()}>
      {(menu) => <DishForm key={target.dishId} menu={menu} target={target} />}
    </QueryState>
  );
}
