import { colors, sizes, space } from '@tableside/design';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { layout } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { dishCount } from '../../../counted';
import { columns } from './dish-columns';

export function ColumnHeadings({ previewing }: { previewing: boolean }) {
  const heading = (label: string, style: StyleProp<ViewStyle>) => (
    <View style={style}>
      <Text variant="secondary" weight="semibold">
        {label}
      </Text>
    </View>
  );
  return (
    <View style={[columns.row, styles.headings]}>
      {heading('Dish', columns.dish)}
      {heading('Served', columns.served)}
      {heading('Texts', columns.texts)}
      {heading(
        previewing ? 'At the preview time' : 'Right now',
        columns.visibility,
      )}
      {heading('Available', columns.available)}
    </View>
  );
}

interface Props {
  name: string;
  count: number;
  onReorder: () => void;
  onAdd: () => void;
}

export function CategoryHeading({ name, count, onReorder, onAdd }: Props) {
  return (
    <View style={styles.category}>
      <View style={[layout.wrap, layout.fill, styles.words]}>
        <Text
          weight="bold"
          heading={2}
          color={colors.deepGreen}
          style={layout.shrink}
        >
          {name}
        </Text>
        <Text variant="secondary">{dishCount(count)}</Text>
      </View>
      {count > 1 && (
        <IconButton
          icon={ArrowUpDown}
          label={`Reorder ${name}`}
          color={colors.deepGreen}
          onPress={onReorder}
        />
      )}
      <IconButton
        icon={Plus}
        label={`Add to ${name}`}
        color={colors.deepGreen}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { minHeight: sizes.touch },
  category: {
    ...layout.row,
    gap: 0,
    paddingHorizontal: space.md,
    backgroundColor: colors.highlight,
  },
  words: { rowGap: 0 },
});
