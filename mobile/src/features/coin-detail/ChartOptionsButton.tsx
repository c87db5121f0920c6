import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHART_OVERLAYS, CHART_PANES, type ChartOverlay, type ChartPane } from '@/chart';
import { FilterPill, IconButton, Row, SectionLabel, Sheet, Text } from '@/components';

import { toggleOverlay, togglePane, useChartPreferences } from './chartPreferences';

const STUDY_NAMES: Record<ChartOverlay | ChartPane, string> = {
  ema20: 'EMA 20',
  ema50: 'EMA 50',
  ema200: 'EMA 200',
  bollinger: 'Bollinger Bands',
  vwap: 'VWAP',
  volume: 'Volume',
  rsi: 'RSI',
  macd: 'MACD',
  stochRsi: 'Stochastic RSI',
  adx: 'ADX',
};

interface StudyTogglesProps<Name> {
  title: string;
  names: readonly Name[];
  selected: readonly Name[];
  onToggle: (name: Name) => void;
}

export function ChartOptionsButton() {
  const [isOpen, setIsOpen] = useState(false);
  const { overlays, panes } = useChartPreferences();
  return (
    <View>
      <IconButton icon={SlidersHorizontal} label="Chart options" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Chart options">
        <StudyToggles
          title="Over the price"
          names={CHART_OVERLAYS}
          selected={overlays}
          onToggle={toggleOverlay}
        />
        <StudyToggles
          title="Below the price"
          names={CHART_PANES}
          selected={panes}
          onToggle={togglePane}
        />
        <Text variant="caption" color="textTertiary">
          Drag sideways to go back in time, pinch to zoom, and press and hold to read a candle.
        </Text>
      </Sheet>
    </View>
  );
}

function StudyToggles<Name extends ChartOverlay | ChartPane>({
  title,
  names,
  selected,
  onToggle,
}: StudyTogglesProps<Name>) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <Row wrap style={styles.pills}>
        {names.map((name) => (
          <FilterPill
            key={name}
            label={STUDY_NAMES[name]}
            isSelected={selected.includes(name)}
            onPress={() => onToggle(name)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ pills: { rowGap: 0 } });
