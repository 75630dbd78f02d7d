import {
  colors,
  typeScale,
  type FontWeight,
  type TextVariant,
} from '@tableside/design';
import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useTexts } from '../locales/texts';
import { startAlign } from '../platform/Direction';
import { font } from '../platform/fonts';

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** `caption` and `secondary` are grey by default, the rest ink. */
  color?: string;
  centred?: boolean;
  heading?: 1 | 2 | 3;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  weight,
  color,
  centred,
  heading,
  style,
  ...rest
}: Props) {
  const { rtl } = useTexts();
  const { fontSize, lineHeight, weight: usualWeight } = typeScale[variant];
  const quiet = variant === 'caption' || variant === 'secondary';
  return (
    <PaperText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        {
          ...font(weight ?? usualWeight),
          fontSize,
          lineHeight,
          color: color ?? (quiet ? colors.secondary : colors.ink),
          textAlign: centred ? 'center' : startAlign(rtl),
          writingDirection: 'auto',
        },
        style,
      ]}
    />
  );
}
