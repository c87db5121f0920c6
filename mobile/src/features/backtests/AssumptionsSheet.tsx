import { StyleSheet, View } from 'react-native';

import { Sheet, Text, type SheetProps } from '@/components';

export const ASSUMPTIONS_TITLE = 'How trades are simulated';

const ASSUMPTIONS = [
  {
    title: 'Signals come from closed candles',
    text: "A signal at a close is filled at the next candle's open. A longer timeframe uses its last closed candle. There is one position at a time.",
  },
  {
    title: 'Stops and targets fill when touched',
    text: 'They fill at their level, or at the open if the candle opened beyond it. When one candle touches several, the stop-loss counts first, then the trailing stop, then the take-profit.',
  },
  {
    title: 'Every trade pays 0.1% each way',
    text: 'Slippage, spread and the funding cost of shorts are left out, so real trading would usually do worse.',
  },
  {
    title: 'Each trade stakes everything',
    text: 'Gains and losses compound. A short with no stop-loss is closed when it has lost its whole stake.',
  },
  {
    title: 'The luck test moves your entries',
    text: 'It shifts all entry signals by a random time, keeps your exits and simulates again, 999 times. Your rules beat random timing if they made a profit and at most 5% of those tries did as well.',
  },
];

export function AssumptionsSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  return (
    <Sheet title={ASSUMPTIONS_TITLE} {...props}>
      {ASSUMPTIONS.map(({ title, text }) => (
        <View key={title} style={styles.assumption}>
          <Text variant="bodyStrong">{title}</Text>
          <Text color="textSecondary">{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ assumption: { gap: 2 } });
