import type { Dish } from '@tableside/core/api';
import { foldText, searchFor } from '@tableside/core/search-text';
import Search from 'lucide-react-native/icons/search';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Page } from '../../components/Page';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { Empty, QueryState } from '../../components/States';
import { useStaffName } from '../../services/formats';
import { useCategories, useDishes } from '../../services/reads';
import { DishAvailability } from './DishAvailability';
import { DishSwitches } from './DishSwitches';
import { PauseButton, PausedNotice } from './Pause';

const choicesOf = (dish: Dish) =>
  dish.optionGroups.flatMap((group) => group.choices);

const lacksSomething = (dish: Dish) =>
  [dish, ...choicesOf(dish)].some(({ available }) => !available);

const searchTextOf = (dish: Dish) =>
  foldText(
    [dish, ...choicesOf(dish)]
      .flatMap(({ names }) => Object.values(names))
      .join(' '),
  );

export function SoldOutScreen() {
  const query = useDishes();
  const dishes = query.data;
  const categories = useCategories().data;
  const nameOf = useStaffName();
  const [search, setSearch] = useState('');
  const [onlyOut, setOnlyOut] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = dishes?.find(({ id }) => id === openId);
  const outCount = dishes?.filter(lacksSomething).length ?? 0;

  const found = useMemo(() => {
    const matches = searchFor(search);
    const places = new Map(categories?.map(({ id }, place) => [id, place]));
    const placeOf = (dish: Dish) => places.get(dish.categoryId) ?? 0;
    return (dishes ?? [])
      .filter(
        (dish) =>
          (!onlyOut || lacksSomething(dish)) &&
          (search === '' || matches(searchTextOf(dish))),
      )
      .sort((a, b) => placeOf(a) - placeOf(b));
  }, [dishes, categories, search, onlyOut]);

  function row(dish: Dish) {
    const name = nameOf(dish.names);
    const choices = choicesOf(dish);
    const out = choices.filter(({ available }) => !available);
    const category = categories?.find(({ id }) => id === dish.categoryId);
    const detail =
      out.length > 0
        ? `Out of ${out.map(({ names }) => nameOf(names)).join(', ')}`
        : category && nameOf(category.names);
    return (
      <DishAvailability {...{ dish, name, detail }} available={dish.available}>
        {choices.length > 0 && (
          <Button
            look="plain"
            label="Choices"
            aria-label={`Choices of ${name}`}
            onPress={() => setOpenId(dish.id)}
          />
        )}
      </DishAvailability>
    );
  }

  const empty =
    search === '' ? (
      <Empty
        icon={UtensilsCrossed}
        title={onlyOut ? 'Nothing is sold out' : 'The menu has no dishes yet'}
      />
    ) : (
      <Empty icon={Search} title={`Nothing matches “${search}”`} />
    );

  return (
    <Page title="Sold out" scroll={false} actions={<PauseButton />}>
      <PausedNotice />
      <SearchField
        label="Search dishes and choices"
        value={search}
        onChange={setSearch}
      />
      <Chips
        label="Show"
        options={[
          { value: false, label: 'All dishes' },
          { value: true, label: `Sold out (${outCount})` },
        ]}
        selected={onlyOut}
        onPress={setOnlyOut}
      />
      <QueryState query={query}>
        {() => <RowList records={found} draw={row} empty={empty} />}
      </QueryState>
      {opened && (
        <Dialog
          title={nameOf(opened.names)}
          onClose={() => setOpenId(undefined)}
        >
          <DishSwitches dish={opened} />
        </Dialog>
      )}
    </Page>
  );
}
