import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';

export type RecordAction = 'edit' | 'copy' | 'delete';

export function RecordButtons({
  name,
  onPress,
}: {
  name: string;
  onPress: (action: RecordAction) => void;
}) {
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Pencil}
        label={`Edit ${name}`}
        onPress={() => onPress('edit')}
      />
      <IconButton
        icon={Copy}
        label={`Duplicate ${name}`}
        onPress={() => onPress('copy')}
      />
      <IconButton
        icon={Trash}
        label={`Delete ${name}`}
        onPress={() => onPress('delete')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
