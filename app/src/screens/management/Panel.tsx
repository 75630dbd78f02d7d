import { colors, sizes, space } from '@tableside/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Said in place of the content, when there is none. */
  empty?: string | false;
  children: ReactNode;
}

/** Half of a wide page, or the whole of a narrow one. */
export function Panel({ title, actions, empty, children }: Props) {
  return (
    <Card testID={title} style={styles.panel}>
      <View style={styles.header}>
        <Text variant="name" heading={2}>
          {title}
        </Text>
        {actions}
      </View>
      {empty ? <Text variant="secondary">{empty}</Text> : children}
    </Card>
  );
}

export function PanelEntry({ children }: { children: ReactNode }) {
  return <View style={styles.entry}>{children}</View>;
}

export function PanelRow({
  title,
  detail,
  figure,
}: Record<'title' | 'detail' | 'figure', string>) {
  return (
    <PanelEntry>
      <View style={layout.fill}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      <Text weight="semibold">{figure}</Text>
    </PanelEntry>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 440 },
  header: {
    ...layout.wrap,
    justifyContent: 'space-between',
    minHeight: sizes.touch,
  },
  entry: {
    ...layout.row,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
