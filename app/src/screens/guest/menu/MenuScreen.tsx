import { surfaces } from '@tableside/design';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryState } from '../../../components/States';
import { SurfaceContext } from '../../../components/Theme';
import { useOrderingMenu } from '../../../ordering/ordering-context';
import { takeFirstScreen } from '../../../platform/first-screen';
import { MenuBrowser } from './MenuBrowser';

export function MenuScreen() {
  const window = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>(window);
  // Large text leaves as little room as a small screen does.
  const scale = Math.max(1, window.fontScale);
  const query = useOrderingMenu();
  useEffect(() => {
    if (query.error) takeFirstScreen();
  }, [query.error]);

  return (
    <View
      style={styles.page}
      // A screen that another covers has no size on the web.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      <SurfaceContext value="guest">
        <QueryState query={query}>
          {(menu) => (
            <MenuBrowser
              menu={menu}
              width={size.width / scale}
              height={size.height / scale}
            />
          )}
        </QueryState>
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: surfaces.guest.page },
});
