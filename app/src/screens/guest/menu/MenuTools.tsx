import { colors, space, surfaces } from '@tableside/design';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { SearchField } from '../../../components/SearchField';
import { useTexts } from '../../../locales/texts';
import { usePreference } from '../../../store/hooks';

interface Props {
  search: string;
  onSearch: (text: string) => void;
  onFilters: () => void;
}

/** Search, filters and the grid toggle. */
export function MenuTools({ search, onSearch, onFilters }: Props) {
  const { t } = useTexts();
  const [grid, setGrid] = usePreference('grid');
  const filtersOn =
    usePreference('diets')[0].length +
    usePreference('avoidedAllergens')[0].length;
  const title = t('filter.title');
  return (
    <View style={styles.tools}>
      <SearchField
        label={t('menu.search')}
        value={search}
        onChange={onSearch}
        style={layout.fill}
      />
      <View>
        <IconButton
          icon={SlidersHorizontal}
          label={filtersOn > 0 ? `${title}, ${filtersOn}` : title}
          fill={filtersOn > 0 ? colors.brand : surfaces.guest.field}
          onPress={onFilters}
        />
        <CountBadge count={filtersOn} style={styles.count} />
      </View>
      <IconButton
        icon={grid ? LayoutList : LayoutGrid}
        label={t(grid ? 'menu.showList' : 'menu.showGrid')}
        fill={surfaces.guest.field}
        onPress={() => setGrid(!grid)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { ...layout.row, paddingHorizontal: space.lg, paddingTop: space.md },
  count: { top: -space.xs, end: -space.xs },
});
