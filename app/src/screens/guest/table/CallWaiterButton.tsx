import { colors, sizes } from '@tableside/design';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../../../components/IconButton';
import { useTexts } from '../../../locales/texts';
import { useWrite } from '../../../services/api-hooks';
import { keys } from '../../../services/query-keys';

export function CallWaiterButton() {
  const { t } = useTexts();
  const call = useWrite('POST /requests', [keys.requests]);
  return (
    <IconButton
      icon={Bell}
      iconSize={sizes.icon}
      label={t('table.callWaiter')}
      color={colors.white}
      fill={colors.call}
      onPress={() => call.mutate({ body: { type: 'callWaiter' } })}
    />
  );
}
