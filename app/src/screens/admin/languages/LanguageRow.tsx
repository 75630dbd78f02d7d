import type { Language } from '@tableside/core/api';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Switch } from '../../../components/Switch';
import { useFailureToast } from '../../../components/use-failure-toast';
import { useAppNavigation } from '../../../navigation/hooks';
import { useEditLanguage } from '../../../services/menu-editor';

interface Props {
  language: Language;
  isDefault: boolean;
  progress: string | undefined;
  onEdit: () => void;
}

export function LanguageRow({
  language: { code, name, enabled },
  isDefault,
  progress,
  onEdit,
}: Props) {
  const navigation = useAppNavigation();
  const edit = useEditLanguage();
  const onError = useFailureToast();

  const translate = () =>
    navigation.navigate('StaffTabs', {
      screen: 'MenuEditor',
      params: { tab: 'translations', lang: code },
    });
  const offer = (on: boolean) =>
    edit.mutate({ params: { code }, body: { enabled: on } }, { onError });

  return (
    <Row
      testID="language-row"
      title={name}
      detail={[
        code,
        isDefault && 'Default',
        progress,
        !enabled && 'Hidden from guests',
      ]
        .filter(Boolean)
        .join(' · ')}
    >
      <Button
        look="plain"
        label="Translate"
        aria-label={`Translate ${name}`}
        onPress={translate}
      />
      <IconButton icon={Pencil} label={`Edit ${name}`} onPress={onEdit} />
      <Switch
        label={`Offer ${name} to guests`}
        value={enabled}
        disabled={isDefault}
        onChange={offer}
      />
    </Row>
  );
}
