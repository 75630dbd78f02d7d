import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type {
  FlatList,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { createListPlace } from './list-place';
import type { MenuRow } from './menu-rows';

/** Holds the guest's place while rows come, go and change size, and follows which section is on top. */
export function useMenuScroll(rows: MenuRow[]) {
  const list = useRef<FlatList<MenuRow>>(null);
  const state = useRef({ rows, y: 0, askedFor: '' });
  const [sectionId, setSectionId] = useState<string>();

  const scroll = useMemo(() => {
    const place = createListPlace();

    function hold(): void {
      const offset = place.offsetIn(state.current.rows);
      if (offset === undefined || Math.abs(offset - state.current.y) < 1)
        return;
      state.current.y = offset;
      list.current?.scrollToOffset({ offset, animated: false });
    }

    return {
      hold,
      /** Without a section, to the start. */
      jumpTo(id?: string): void {
        state.current.askedFor = id ?? '';
        setSectionId(id);
        place.moveTo(id);
        hold();
      },
      scrollTo(id: string, top: number): void {
        place.moveTo(id, top);
        hold();
      },
      onRowHeight(row: MenuRow, height: number): void {
        if (place.measured(row, height)) hold();
      },
      getItemLayout: (data: ArrayLike<MenuRow> | null | undefined, i: number) =>
        place.layoutOf(data ?? [], i),
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        // A screen that another covers has no size on the web.
        if (layoutMeasurement.height === 0) return;
        const { y } = contentOffset;
        const { rows, askedFor } = state.current;
        state.current.y = y;
        const top = rows[place.scrolled(rows, y)];
        // The last sections may be too short ever to reach the top.
        const atEnd =
          y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
        if (!atEnd) state.current.askedFor = '';
        setSectionId(
          atEnd ? askedFor || rows.at(-1)?.sectionId : top?.sectionId,
        );
      },
    };
  }, []);

  useLayoutEffect(() => {
    state.current.rows = rows;
    scroll.hold();
  }, [rows, scroll]);

  return { list, scroll, sectionId };
}
export type MenuScroll = ReturnType<typeof useMenuScroll>['scroll'];
