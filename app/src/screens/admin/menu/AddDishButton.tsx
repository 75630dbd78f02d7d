import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/hooks';

export function AddDishButton({ label = 'Add dish' }: { label?: string }) {
  const navigation = useAppNavigation();
  return (
    <Button
      icon={Plus}
      label={label}
      onPress={() => navigation.navigate('DishEditor')}
    />
  );
}
