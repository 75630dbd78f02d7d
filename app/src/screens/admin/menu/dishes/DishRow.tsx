import type { HiddenDish } from '@tableside/core/api';
import { sizes, space } from '@tableside/design';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DishPhoto } from '../../../../components/DishPhoto';
import { layout } from '../../../../components/layout';
import { Switch } from '../../../../components/Switch';
import { Text } from '../../../../components/Text';
import { showToast } from '../../../../components/Toast';
import { Touchable } from '../../../../components/Touchable';
import { useErrorText } from '../../../../locales/error-text';
import { useEditDish } from '../../../../services/menu-editor';
import { columns } from './dish-columns';
import type { ListedDish } from './dish-listing';
import { VisibilityBadge } from './VisibilityBadge';

interface Props extends Omit<ListedDish, 'searchable'> {
  name: string;
  price: string;
  hidden: HiddenDish | undefined;
  /** The preview time; unset until it is known what guests see then. */
  local: string | undefined;
  asTable: boolean;
  onOpen: (dishId: string) => void;
}

export const DishRow = memo(function DishRow(props: Props) {
  const { dish, name, price, served, hidden, local, asTable } = props;
  const edit = useEditDish();
  const errorText = useErrorText();
  const texts = `${props.translated} of ${props.languages}`;
  const badge = !!local && <VisibilityBadge hidden={hidden} local={local} />;
  const facts = [
    price,
    served,
    props.translated < props.languages && `${texts} languages`,
  ];

  const available = (
    <Switch
      label={`${name} available`}
      value={
        (edit.isPending ? edit.variables.body.available : undefined) ??
        dish.available
      }
      onChange={(on) =>
        void edit
          .mutateAsync({ params: { id: dish.id }, body: { available: on } })
          .catch((error: unknown) =>
            showToast(`${name} was not changed. ${errorText(error)}`, 'error'),
          )
      }
    />
  );

  return (
    <View testID="editor-dish" style={columns.row}>
      <View style={columns.dish}>
        <Touchable onPress={() => props.onOpen(dish.id)} style={styles.opener}>
          <DishPhoto dish={dish} style={styles.photo} />
          <View style={styles.words}>
            <Text weight="semibold">{name}</Text>
            <Text variant="secondary">
              {asTable ? price : facts.filter(Boolean).join(' · ')}
            </Text>
            {!asTable && <View style={styles.badge}>{badge}</View>}
          </View>
        </Touchable>
      </View>
      {asTable ? (
        <>
          <Text variant="secondary" style={columns.served}>
            {served}
          </Text>
          <Text variant="secondary" style={columns.texts}>
            {texts}
          </Text>
          <View style={columns.visibility}>{badge}</View>
          <View style={columns.available}>{available}</View>
        </>
      ) : (
        available
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  opener: { ...layout.row, gap: space.md, paddingVertical: space.sm },
  photo: { width: sizes.mainAction, height: sizes.mainAction },
  words: { flex: 1, alignItems: 'flex-start' },
  badge: { maxWidth: '100%', paddingTop: space.xs },
});
