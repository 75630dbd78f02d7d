import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../../components/Notice';
import { useObservable } from '../../../live/use-observable';
import { useErrorText } from '../../../locales/error-text';
import { useTexts } from '../../../locales/texts';
import { useQtyName } from '../../../ordering/item-names';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCart } from '../../../ordering/use-cart';
import type { CheckedLine } from './use-checked-lines';
import { useOrderingStop } from './use-ordering-stop';

/** What went to the kitchen, when the guest is still on the cart afterwards. */
export function SentNotice() {
  const { t } = useTexts();
  const qtyName = useQtyName();
  const { mode, sender, openTable } = useOrdering();
  const { result } = useObservable(sender.state);
  if (result?.kind !== 'sent') return null;
  return (
    <Notice
      kind="success"
      title={t('cart.sent', { number: result.order.number })}
      message={result.order.items.map(qtyName).join(' · ')}
      action={{
        label: t(mode === 'guest' ? 'tab.table' : 'common.done'),
        onPress: openTable,
      }}
    />
  );
}

export function LeftOutNotice({ lines }: { lines: CheckedLine[] }) {
  const { t } = useTexts();
  const { result } = useObservable(useOrdering().sender.state);
  const names = new Set(
    lines.filter(({ problem }) => problem).map(({ name }) => name),
  );
  if (names.size === 0) return null;
  const wasLeftOut = result?.kind === 'sent' || result?.kind === 'allExcluded';
  return (
    <Notice
      title={t(wasLeftOut ? 'cart.wasLeftOut' : 'cart.willBeLeftOut')}
      message={[...names].join(' · ')}
    />
  );
}

/** Sits by the Send button, where the guest is looking. */
export function SendProblem() {
  const { t } = useTexts();
  const errorText = useErrorText();
  const { sending, result } = useObservable(useOrdering().sender.state);
  const pending = useCart((cart) => cart.pending !== null);
  const stop = useOrderingStop();

  if (sending) return null;
  if (pending)
    return (
      <Notice
        title={t('cart.unconfirmed')}
        message={t('cart.unconfirmedHelp')}
      />
    );
  if (result?.kind === 'offline')
    return (
      <Notice
        kind="error"
        icon={WifiOff}
        title={t('cart.offline')}
        message={t('cart.kept')}
      />
    );
  if (result?.kind === 'neverArrived')
    return (
      <Notice
        kind="error"
        title={t('cart.notSent')}
        message={t('cart.neverArrived')}
      />
    );
  if (result?.kind === 'failed' && !stop)
    return (
      <Notice
        kind="error"
        title={t('cart.notSent')}
        message={errorText(result.error)}
      />
    );
  return null;
}
