import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { useConnection } from '../live/hooks';
import { GuestLanguage } from '../locales/GuestLanguage';
import { useMenu } from '../services/menu';
import { persistence } from '../store/app-store';
import type { RootState } from '../store/store';
import {
  MenuContext,
  OrderingContext,
  type OrderingTarget,
} from './ordering-context';
import { createSender } from './sender';

interface Props {
  /** Memoised by the caller. */
  target: OrderingTarget;
  lang: string | undefined;
  at?: string;
  children: ReactNode;
}

function useSender({ mode, sessionId, cartId }: OrderingTarget) {
  const connection = useConnection();
  const store = useStore<RootState>();
  const sender = useMemo(
    () =>
      createSender({
        connection,
        store,
        persistence,
        cartId,
        sessionId: mode === 'waiter' ? sessionId : undefined,
      }),
    [connection, store, cartId, mode, sessionId],
  );
  useEffect(() => sender.watch(), [sender]);
  return sender;
}

export function OrderingProvider({ target, lang, at, children }: Props) {
  const { data, error, isFetching, refetch, dataUpdatedAt } = useMenu(
    { lang, at },
    target.status !== 'closed',
  );
  const [last, setLast] = useState({ data, dataUpdatedAt });
  if (
    data &&
    dataUpdatedAt > 0 &&
    (data !== last.data || dataUpdatedAt !== last.dataUpdatedAt)
  )
    setLast({ data, dataUpdatedAt });
  const menu = last.data;
  const sender = useSender(target);

  const menuState = useMemo(
    () => ({ ...last, error, isFetching, refetch }),
    [last, error, isFetching, refetch],
  );
  const ordering = useMemo(() => {
    const listed =
      menu?.categories.flatMap((category) => category.dishes) ?? [];
    return {
      ...target,
      sender,
      dishes: new Map(listed.map((dish) => [dish.id, dish])),
    };
  }, [target, menu, sender]);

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
