import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';

/** An entry's place in its list, as `useFieldArray` changes it. */
export interface Entry {
  index: number;
  count: number;
  move: (from: number, to: number) => void;
  remove: (index: number) => void;
}

export function EntryButtons({
  name,
  index,
  count,
  move,
  remove,
}: Entry & { name: string }) {
  return (
    <View style={styles.buttons}>
      {count > 1 && (
        <>
          <IconButton
            icon={ArrowUp}
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => move(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${name} down`}
            disabled={index === count - 1}
            onPress={() => move(index, index + 1)}
          />
        </>
      )}
      <IconButton
        icon={Trash}
        label={`Remove ${name}`}
        onPress={() => remove(index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginStart: 'auto' },
});
