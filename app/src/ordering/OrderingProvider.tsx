import { useMemo, useState, type ReactNode } from 'react';
import { GuestLanguage } from '../locales/GuestLanguage';
import { useMenu } from '../services/menu';
import {
  MenuContext,
  OrderingContext,
  type OrderingTarget,
} from './ordering-context';

interface Props {
  /** Memoised by the caller. */
  target: OrderingTarget;
  lang: string | undefined;
  at?: string;
  children: ReactNode;
}

export function OrderingProvider({ target, lang, at, children }: Props) {
  const { data, error, isFetching, refetch, dataUpdatedAt } = useMenu({
    lang,
    at,
  });
  const [last, setLast] = useState({ data, dataUpdatedAt });
  if (
    data &&
    dataUpdatedAt > 0 &&
    (data !== last.data || dataUpdatedAt !== last.dataUpdatedAt)
  )
    setLast({ data, dataUpdatedAt });
  const menu = last.data;

  const menuState = useMemo(
    () => ({ ...last, error, isFetching, refetch }),
    [last, error, isFetching, refetch],
  );
  const ordering = useMemo(() => {
    const listed =
      menu?.categories.flatMap((category) => category.dishes) ?? [];
    return {
      ...target,
      cartId: `${target.mode}:${target.sessionId}`,
      dishes: new Map(listed.map((dish) => [dish.id, dish])),
    };
  }, [target, menu]);

  return (
    <OrderingContext value={ordering}>
      <MenuContext value={menuState}>
        {target.mode === 'waiter' ? (
          children
        ) : (
          <GuestLanguage menu={menu}>{children}</GuestLanguage>
        )}
      </MenuContext>
    </OrderingContext>
  );
}
