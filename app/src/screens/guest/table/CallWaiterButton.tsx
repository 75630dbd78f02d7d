import { colors, sizes } from '@tableside/design';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/Toast';
import { useErrorText } from '../../../locales/error-text';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useWrite } from '../../../services/api-hooks';
import { keys } from '../../../services/query-keys';

/** Safe to repeat: the server merges a call into one that is still open. */
export function useCallWaiter(onCalled?: () => void): () => void {
  const errorText = useErrorText();
  const { mutate } = useWrite('POST /requests', [keys.requests]);
  return () =>
    mutate(
      { body: { type: 'callWaiter' } },
      {
        onSuccess: onCalled,
        onError: (error) => showToast(errorText(error), 'error'),
      },
    );
}

export function CallWaiterButton() {
  const { t } = useTexts();
  const { mode, openTable } = useOrdering();
  const call = useCallWaiter(() => showToast(t('table.waiterCalled')));
  if (mode === 'waiter') return null;
  return (
    <IconButton
      icon={Bell}
      iconSize={sizes.icon}
      label={t('table.callWaiter')}
      color={colors.white}
      fill={colors.call}
      // The preview has no table, and says so.
      onPress={mode === 'preview' ? openTable : call}
    />
  );
}
