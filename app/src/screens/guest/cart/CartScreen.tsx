import { useNavigation } from '@react-navigation/native';
import { subtotalOf } from '@tableside/core/money';
import { widths } from '@tableside/design';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Empty } from '../../../components/States';
import { showToast } from '../../../components/Toast';
import { useObservable } from '../../../live/use-observable';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCart } from '../../../ordering/use-cart';
import { useMoney } from '../../../services/formats';
import { AllergyRow } from './AllergyRow';
import { CartLineRow } from './CartLineRow';
import { CartTotal } from './CartTotal';
import { LeftOutNotice, SendProblem, SentNotice } from './notices';
import { useAllergies } from './use-allergies';
import { orderableOf, useCheckedLines } from './use-checked-lines';
import { useOrderingStop } from './use-ordering-stop';

/** The next screen has Call waiter and Request bill where Send is, and a double tap must not hit them. */
const DOUBLE_TAP_MS = 500;

export function CartScreen() {
  const navigation = useNavigation();
  const { t } = useTexts();
  const money = useMoney();
  const { mode, sender, openMenu, openTable } = useOrdering();
  const { sending } = useObservable(sender.state);
  const locked = useCart((cart) => cart.pending !== null);
  const allergies = useAllergies();
  const stop = useOrderingStop();
  const checked = useCheckedLines();
  const orderable = orderableOf(checked);
  const totalMinor = subtotalOf(orderable);
  const unconfirmed = locked && !sending;

  async function send() {
    if (sender.state.get().sending) return;
    const tapsOver = new Promise((resolve) =>
      setTimeout(resolve, DOUBLE_TAP_MS),
    );
    const result = await sender.send({
      allergies,
      only: (line) => orderable.some(({ id }) => id === line.id),
    });
    // With lines left behind, the guest stays to read why.
    if (result?.kind !== 'sent' || result.order.items.length < checked.length)
      return;
    await tapsOver;
    showToast(t('cart.sent', { number: result.order.number }));
    sender.clearResult();
    if (navigation.isFocused()) openTable();
  }

  const footer = (
    <>
      <SendProblem />
      {stop && <Notice {...stop} />}
      <CartTotal totalMinor={totalMinor} />
      <Button
        size="large"
        label={
          unconfirmed
            ? t('common.retry')
            : `${t('cart.send')} · ${money(totalMinor)}`
        }
        busy={sending}
        disabled={!locked && (orderable.length === 0 || stop !== null)}
        onPress={send}
      />
    </>
  );

  return (
    <Page
      title={t('cart.title')}
      maxWidth={widths.cart}
      onBack={mode === 'waiter' ? openMenu : undefined}
      footer={checked.length > 0 && footer}
    >
      <SentNotice />
      <LeftOutNotice lines={checked} />
      {checked.length === 0 ? (
        <Empty icon={ShoppingBasket} title={t('cart.empty')}>
          <Button label={t('cart.browse')} onPress={openMenu} />
        </Empty>
      ) : (
        <>
          <View role="list">
            {checked.map((entry) => (
              <CartLineRow
                key={entry.line.id}
                {...entry}
                allergies={allergies}
                locked={locked}
              />
            ))}
          </View>
          <AllergyRow locked={locked} />
        </>
      )}
    </Page>
  );
}
