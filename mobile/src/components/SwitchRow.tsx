import { Platform, Switch } from 'react-native';

import { useTheme } from '@/theme';

import { playHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const THUMB_COLOR = '#ffffff';
// react-native-web draws a smaller switch, and takes the active thumb color from its own prop.
const WEB_PROPS = Platform.select({
  web: { activeThumbColor: THUMB_COLOR, style: { height: 24 } },
});

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={(nextValue) => {
            playHaptic('selection');
            onValueChange(nextValue);
          }}
          trackColor={{ false: colors.outline, true: colors.selection }}
          ios_backgroundColor={colors.outline}
          thumbColor={THUMB_COLOR}
          {...WEB_PROPS}
        />
      }
    />
  );
}
