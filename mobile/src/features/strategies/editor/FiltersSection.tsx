import { View } from 'react-native';

import type { MarketFilters } from '@/api/generated/types.gen';
import { CollapsibleSection, SegmentedControl, SwitchRow, Text } from '@/components';
import { summarizeFilters } from '@/features/rules';

import type { EditorState } from './useStrategyForm';

const SENTIMENT_OPTIONS = [
  { value: 'fear', label: 'Fear' },
  { value: 'greed', label: 'Greed' },
] as const;
const SENTIMENT_DESCRIPTIONS = {
  any: 'Only when the Fear and Greed index shows fear, or greed.',
  fear: 'The Fear and Greed index is below 45.',
  greed: 'The Fear and Greed index is above 55.',
};

export function FiltersSection({ editor: { form, values } }: { editor: EditorState }) {
  const { filters } = values;
  const isLong = values.direction === 'long';
  const updateFilters = (changes: Partial<MarketFilters>) =>
    form.setFieldValue('filters', { ...filters, ...changes });
  return (
    <CollapsibleSection title="Market filters" summary={summarizeFilters(filters)}>
      <Text variant="caption" color="textSecondary">
        Skip entries unless the wider market fits. Filters never delay an exit.
      </Text>
      <View>
        <SwitchRow
          title="Bitcoin agrees"
          subtitle={`Its 4h close is ${isLong ? 'above' : 'below'} EMA 50.`}
          value={filters.btcAgree}
          onValueChange={(btcAgree) => updateFilters({ btcAgree })}
        />
        <SwitchRow
          title="Breadth agrees"
          subtitle={`More than half of the coins are ${isLong ? 'bullish' : 'bearish'} on 4h.`}
          value={filters.breadth}
          onValueChange={(breadth) => updateFilters({ breadth })}
        />
        <SwitchRow
          title="Sentiment"
          subtitle={SENTIMENT_DESCRIPTIONS[filters.sentiment]}
          value={filters.sentiment !== 'any'}
          onValueChange={(isEnabled) => updateFilters({ sentiment: isEnabled ? 'fear' : 'any' })}
        />
        {filters.sentiment !== 'any' && (
          <SegmentedControl
            label="Required sentiment"
            options={SENTIMENT_OPTIONS}
            value={filters.sentiment}
            onChange={(sentiment) => updateFilters({ sentiment })}
          />
        )}
      </View>
    </CollapsibleSection>
  );
}
