import { View, type ViewProps } from 'react-native';

export interface DirectionProps extends ViewProps {
  lang: string;
  rtl: boolean;
}

/** Lays its children out for a language. Unlike `I18nManager`, this needs no restart. */
export function Direction({ rtl, style, children }: DirectionProps) {
  return (
    <View style={[{ direction: rtl ? 'rtl' : 'ltr' }, style]}>{children}</View>
  );
}

/** Phones swap left and right by themselves in a right-to-left layout. */
export const startAlign = (_rtl: boolean): 'left' | 'right' => 'left';

export function usePageLanguage(_lang: string, _rtl: boolean): void {}
