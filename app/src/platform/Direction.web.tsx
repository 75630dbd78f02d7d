import { useEffect } from 'react';
import { View } from 'react-native';
import type { DirectionProps } from './Direction';

export function Direction({ lang, rtl, style, children }: DirectionProps) {
  const attributes = { lang, dir: rtl ? 'rtl' : 'ltr' };
  return (
    <View {...attributes} style={style}>
      {children}
    </View>
  );
}

/** Each text takes its direction from its own letters, so its alignment has to be spelled out. */
export const startAlign = (rtl: boolean): 'left' | 'right' =>
  rtl ? 'right' : 'left';

export function usePageLanguage(lang: string, rtl: boolean): void {
  useEffect(() => {
    const page = document.documentElement;
    Object.assign(page, { lang, dir: rtl ? 'rtl' : 'ltr' });
    return () => void Object.assign(page, { lang: 'en', dir: 'ltr' });
  }, [lang, rtl]);
}
