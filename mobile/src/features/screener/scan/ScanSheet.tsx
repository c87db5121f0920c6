import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { View } from 'react-native';

import type { Timeframe } from '@/api/generated/types.gen';
import {
  Banner,
  ListCard,
  playHaptic,
  SectionLabel,
  Sheet,
  SkeletonList,
  Text,
} from '@/components';
import { useAllowedTimeframes } from '@/features/market/timeframes';
import { useStrategies } from '@/features/strategies/queries';

import { PRESETS } from './presets';
import { ScanOptionRow, type ScanOption } from './ScanOptionRow';
import { describeEntryRules } from './useScan';

interface ScanSheetProps {
  isOpen: boolean;
  onClose: () => void;
  timeframe: Timeframe;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

interface ScanOptionsProps {
  selectedId: string | undefined;
  onPress: (option: ScanOption) => void;
}

const PRESET_OPTIONS = PRESETS.map(({ id, name, description, icon }) => ({
  value: id,
  icon,
  label: name,
  description,
}));

export function ScanSheet({ isOpen, onClose, timeframe, selectedId, onSelect }: ScanSheetProps) {
  const navigation = useNavigation();

  function selectOption(option: ScanOption): void {
    playHaptic('selection');
    onClose();
    if (option.isLocked) navigation.navigate('Paywall', { reason: 'timeframe' });
    else onSelect(option.value);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Scan all coins">
      <Text color="textSecondary">Show the coins that match at the last close.</Text>
      <SectionLabel>Presets on {timeframe}</SectionLabel>
      <OptionGroup
        label="Presets"
        options={PRESET_OPTIONS}
        selectedId={selectedId}
        onPress={selectOption}
      />
      <SectionLabel>Your strategies</SectionLabel>
      <StrategyOptions selectedId={selectedId} onPress={selectOption} />
    </Sheet>
  );
}

function StrategyOptions(props: ScanOptionsProps) {
  const { data: strategies, error, refetch } = useStrategies();
  const allowedTimeframes = useAllowedTimeframes();

  if (!strategies && error) {
    const action = { label: 'Try again', onPress: refetch };
    return <Banner tone="negative" message="Couldn't load your strategies." action={action} />;
  }
  if (!strategies) return <SkeletonList rowCount={2} label="Loading your strategies" />;
  if (strategies.length === 0) {
    return (
      <Text color="textSecondary">
        Save a strategy, and you can scan every coin for its entry rules.
      </Text>
    );
  }
  const options = strategies.map((strategy) => ({
    value: strategy.id,
    icon: FlaskConical,
    label: strategy.name,
    description: describeEntryRules(strategy),
    isLocked: !allowedTimeframes.includes(strategy.timeframe),
  }));
  return <OptionGroup label="Your strategies" options={options} {...props} />;
}

function OptionGroup({
  label,
  options,
  selectedId,
  onPress,
}: ScanOptionsProps & { label: string; options: ScanOption[] }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => (
          <ScanOptionRow
            key={option.value}
            option={option}
            isSelected={option.value === selectedId}
            onPress={() => onPress(option)}
          />
        ))}
      </ListCard>
    </View>
  );
}
