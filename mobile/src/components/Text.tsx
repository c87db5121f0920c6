import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  useTheme,
  type ColorName,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isLabel = variant === 'label';
  const isCompact = isLabel || variant.startsWith('data');
  const colorName = color ?? (isLabel ? 'textTertiary' : 'textPrimary');
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[colorName], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
