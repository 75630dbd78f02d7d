import { surfaces } from '@tableside/design';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SurfaceContext } from '../../components/Theme';
import { showToast } from '../../components/Toast';
import { DishScreen } from './dish/DishScreen';
import { MenuScreen } from './menu/MenuScreen';
import { carts } from '../../store/carts';
import type { OrderingTarget } from '../../ordering/ordering-context';
import { OrderingProvider } from '../../ordering/OrderingProvider';

interface Props {
  /** An ISO instant; without it, now. */
  at?: string;
  lang?: string;
  /** Keep it stable, as a state setter is. */
  onLangChange: (lang: string) => void;
}

/** The real guest menu, filling its parent. */
export function GuestPreview({ at, lang, onLangChange }: Props) {
  const dispatch = useDispatch();
  const [dishId, setDishId] = useState<string>();
  useEffect(
    () => () =>
      void dispatch(carts.actions.pruned({ prefix: 'preview', keep: [] })),
    [dispatch],
  );

  const target = useMemo((): OrderingTarget => {
    const refuse = () =>
      showToast('This is a preview, so nothing can be sent.');
    return {
      mode: 'preview',
      sessionId: '',
      cartId: 'preview',
      status: 'open',
      tableLabel: '1',
      setLang: onLangChange,
      openMenu: () => setDishId(undefined),
      openDish: setDishId,
      openCart: refuse,
      openTable: refuse,
    };
  }, [onLangChange]);

  return (
    <View style={styles.page}>
      <SurfaceContext value="guest">
        <OrderingProvider target={target} lang={lang} at={at}>
          <View style={dishId ? styles.hidden : styles.page}>
            <MenuScreen />
          </View>
          {dishId && <DishScreen dishId={dishId} onClose={target.openMenu} />}
        </OrderingProvider>
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: surfaces.guest.page },
  hidden: { display: 'none' },
});
