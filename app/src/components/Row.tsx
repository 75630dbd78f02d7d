import { colors, sizes, space } from '@tableside/design';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Makes the leading part and the words a button; the trailing controls stay apart from it. */
  onPress?: () => void;
  fill?: string;
  testID?: string;
  /** Badges, a switch or buttons at the row's end. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  leading,
  onPress,
  fill,
  testID,
  children,
}: Props) {
  const words = (
    <>
      {leading}
      <View style={layout.fill}>
        <Text weight="semibold">{title}</Text>
        {!!detail && <Text variant="secondary">{detail}</Text>}
      </View>
    </>
  );
  return (
    <View
      testID={testID}
      style={[styles.row, { backgroundColor: fill ?? colors.card }]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.words}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {children && <View style={styles.trailing}>{children}</View>}
    </View>
  );
}

/** A card of rows with hairlines between them. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.map(
        children,
        (row, index) =>
          row && (
            <>
              {index > 0 && <Divider />}
              {row}
            </>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrap, gap: 0, justifyContent: 'flex-end' },
  words: {
    ...layout.row,
    gap: space.md,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minHeight: sizes.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  trailing: {
    ...layout.wrap,
    flexShrink: 1,
    justifyContent: 'flex-end',
    paddingEnd: space.md,
    paddingVertical: space.xs,
  },
});
