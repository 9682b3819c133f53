import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { fontFamilies, textVariants } from '../styles/typography';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
}

export function Text({ variant = 'body', weight, color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { fontFamily, ...size } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        size,
        {
          fontFamily: weight ? fontFamilies[weight] : fontFamily,
          color: colors[color],
          includeFontPadding: false,
        },
        style,
      ]}
    />
  );
}
