import { ALLERGENS, type Allergen } from '@tableside/core/diet';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCart } from '../../../ordering/use-cart';
import { usePreference } from '../../../store/hooks';

/** What the kitchen will be told. A guest's filter is added in; a waiter's is not, since it outlasts the table. */
export function useAllergies(): Allergen[] {
  const { mode } = useOrdering();
  const [filtered] = usePreference('avoidedAllergens');
  const edits = useCart((cart) => cart.allergyEdits);
  return ALLERGENS.filter(
    (allergen) =>
      edits[allergen] ?? (mode === 'guest' && filtered.includes(allergen)),
  );
}
