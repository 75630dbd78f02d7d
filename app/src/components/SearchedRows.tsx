import { foldText, searchFor } from '@tableside/core/search-text';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Rows } from './Row';
import { SearchField } from './SearchField';
import { Empty } from './States';
import { Text } from './Text';

const MOST_SHOWN = 200;

interface Props<T> {
  label: string;
  records: readonly T[];
  textOf: (record: T) => string;
  children: (record: T) => ReactNode;
}

export function SearchedRows<T>({
  label,
  records,
  textOf,
  children,
}: Props<T>) {
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  const found = records.filter((record) => matches(foldText(textOf(record))));
  return (
    <>
      <SearchField label={label} value={search} onChange={setSearch} />
      {found.length === 0 ? (
        <Empty
          icon={Search}
          title="Nothing matches"
          message="Try fewer letters."
        />
      ) : (
        <Rows>{found.slice(0, MOST_SHOWN).map(children)}</Rows>
      )}
      {found.length > MOST_SHOWN && (
        <Text variant="secondary">
          Search to find the other {found.length - MOST_SHOWN}.
        </Text>
      )}
    </>
  );
}
