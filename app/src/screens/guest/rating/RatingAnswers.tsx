import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../locales/texts';
import { useMenuName } from '../../../ordering/item-names';
import { useRatings } from '../../../services/ratings';

export function RatingAnswers() {
  const { t } = useTexts();
  const nameOf = useMenuName();
  return useRatings()
    .data?.filter(({ answer }) => answer)
    .map(({ id, dishNames, answer }) => (
      <Notice
        key={id}
        kind="info"
        icon={MessageCircle}
        title={t('rating.answer', { name: nameOf(dishNames) })}
        message={answer}
      />
    ));
}
