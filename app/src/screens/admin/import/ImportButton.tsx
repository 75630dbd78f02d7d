import Upload from 'lucide-react-native/icons/upload';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/hooks';

export function ImportButton({ label = 'Import' }: { label?: string }) {
  const navigation = useAppNavigation();
  return (
    <Button
      look="outlined"
      icon={Upload}
      label={label}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
