import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../locales/texts';
import { useRatings } from '../../../services/ratings';
import { useMenuName } from '../table/use-qty-name';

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
