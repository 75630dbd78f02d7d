import SearchX from 'lucide-react-native/icons/search-x';
import Utensils from 'lucide-react-native/icons/utensils';
import { Button } from '../../../components/Button';
import { Empty } from '../../../components/States';
import { useTexts } from '../../../locales/texts';

/** With `onClear`, the guest's own filters emptied the list; without it, the kitchen has nothing. */
export function NoDishes({ onClear }: { onClear?: () => void }) {
  const { t } = useTexts();
  if (!onClear)
    return (
      <Empty
        icon={Utensils}
        title={t('menu.empty')}
        message={t('menu.emptyHint')}
      />
    );
  return (
    <Empty
      icon={SearchX}
      title={t('filter.noMatch')}
      message={t('filter.noMatchHint')}
    >
      <Button label={t('filter.clear')} onPress={onClear} />
    </Empty>
  );
}
