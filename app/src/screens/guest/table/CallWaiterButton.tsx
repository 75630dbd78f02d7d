import { colors, sizes } from '@tableside/design';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/Toast';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCallWaiter } from './use-call-waiter';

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
