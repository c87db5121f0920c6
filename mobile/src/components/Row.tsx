import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/theme';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    // On the web, an inline `gap` would override a `rowGap` in `style`.
    rowGap: spacing[gap],
    columnGap: spacing[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
