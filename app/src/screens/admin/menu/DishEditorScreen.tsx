import { Page } from '../../../components/Page';

export function DishEditorScreen() {
  return <Page title="Dish" />;
}
