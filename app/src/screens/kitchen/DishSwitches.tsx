import type { Dish } from '@tableside/core/api';
import { Rows } from '../../components/Row';
import { useStaffName } from '../../services/formats';
import { DishAvailability } from './DishAvailability';

interface Props {
  dish: Dish;
  /** Only these choices; otherwise all of them. */
  choiceIds?: string[];
}

/** A dish's own switch, then one for each choice. */
export function DishSwitches({ dish, choiceIds }: Props) {
  const nameOf = useStaffName();
  return (
    <Rows>
      <DishAvailability
        dish={dish}
        name={nameOf(dish.names)}
        detail="The whole dish"
        available={dish.available}
      />
      {dish.optionGroups.flatMap((group) =>
        group.choices
          .filter(({ id }) => choiceIds?.includes(id) ?? true)
          .map((choice) => (
            <DishAvailability
              key={choice.id}
              dish={dish}
              choiceId={choice.id}
              name={nameOf(choice.names)}
              detail={nameOf(group.names)}
              available={choice.available}
            />
          )),
      )}
    </Rows>
  );
}
