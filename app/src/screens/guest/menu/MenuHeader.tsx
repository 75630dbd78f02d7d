import type { Menu } from '@tableside/core/api';
import { menuSubtitle } from '@tableside/core/menu-wording';
import { space } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { CallWaiterButton } from '../table/CallWaiterButton';
import { LanguageButton } from './LanguagePicker';

interface Props {
  menu: Menu;
  narrow: boolean;
  onLanguage: () => void;
}

export function MenuHeader({ menu, narrow, onLanguage }: Props) {
  const { t } = useTexts();
  const { tableLabel } = useOrdering();
  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        <Text variant="title" heading={1} numberOfLines={2}>
          {menu.restaurant.name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {menuSubtitle(menu, tableLabel, t)}
        </Text>
      </View>
      {menu.languages.length > 1 && (
        <LanguageButton menu={menu} iconOnly={narrow} onPress={onLanguage} />
      )}
      <CallWaiterButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.row,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
  },
});
