import type { ImportedDish } from '@tableside/core/api';
import { foldText, searchFor } from '@tableside/core/search-text';
import { colors } from '@tableside/design';
import { Fragment, useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chip';
import { Rows } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { DishRow } from './DishRow';
import { STATUSES } from './Outcome';

const SHOWN_PER_STEP = 60;
const SEARCHABLE_FROM = 12;

function byCategory(dishes: ImportedDish[]): [string, ImportedDish[]][] {
  const sections = new Map<string, ImportedDish[]>();
  for (const dish of dishes)
    if (!sections.get(dish.category)?.push(dish))
      sections.set(dish.category, [dish]);
  return [...sections];
}

export function DishList({ dishes }: { dishes: ImportedDish[] }) {
  const [search, setSearch] = useState('');
  const [wanted, setWanted] = useState('all');
  const [shown, setShown] = useState(SHOWN_PER_STEP);
  const statuses = Object.entries(STATUSES)
    .filter(([value]) => dishes.some((dish) => dish.status === value))
    .map(([value, { label }]) => ({ value, label }));
  const status = statuses.some(({ value }) => value === wanted)
    ? wanted
    : 'all';
  const found = useMemo(() => {
    const matches = searchFor(search);
    return byCategory(dishes)
      .flatMap(([, section]) => section)
      .filter((dish) => status === 'all' || dish.status === status)
      .filter(
        (dish) =>
          !search ||
          matches(
            foldText(
              [dish.category, dish.name, ...dish.translations].join(' '),
            ),
          ),
      );
  }, [dishes, search, status]);
  const more = Math.min(found.length - shown, SHOWN_PER_STEP);

  return (
    <>
      <Text variant="section" heading={2}>
        Dishes as they will appear
      </Text>
      {(dishes.length >= SEARCHABLE_FROM || search !== '') && (
        <SearchField
          label="Search the file’s dishes"
          value={search}
          onChange={setSearch}
        />
      )}
      {statuses.length > 1 && (
        <Chips
          label="Dishes to show"
          options={[{ value: 'all', label: 'All' }, ...statuses]}
          selected={status}
          onPress={setWanted}
        />
      )}
      {found.length === 0 && (
        <Text color={colors.secondaryOnPanel}>
          {dishes.length === 0
            ? 'None yet. Check which columns hold the names and the prices.'
            : 'No dish matches.'}
        </Text>
      )}
      {byCategory(found.slice(0, shown)).map(([category, section]) => (
        <Fragment key={category}>
          <Text weight="semibold" heading={3} color={colors.deepGreen}>
            {category}
          </Text>
          <Rows>
            {section.map((dish, index) => (
              <DishRow
                key={index}
                dish={dish}
                showStatus={statuses.length > 1}
              />
            ))}
          </Rows>
        </Fragment>
      ))}
      {more > 0 && (
        <Button
          look="outlined"
          label={`Show ${more} more of ${found.length.toLocaleString('en')}`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}
