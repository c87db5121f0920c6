import { useStore } from '@tanstack/react-form';
import { StyleSheet, View } from 'react-native';

import type { Condition } from '@/api/generated/types.gen';
import { ExplanationButton, Row, SectionLabel, Text, TextField } from '@/components';
import {
  EXIT_REASON_NAMES,
  formatBarDuration,
  getRulesTimeframe,
  summarizeExits,
} from '@/features/rules';
import { formatCount } from '@/formatting';
import { spacing } from '@/theme';

import type { StrategyContent } from '../content';
import { ConditionGroupsField } from './ConditionGroupsField';
import { DEFAULT_CONDITION } from './conditionValues';
import { FormSection } from './FormSection';
import { EXIT_LIMIT_NAMES, toContent, type ExitLimitName } from './formValues';
import { getVisibleError, type EditorState } from './useStrategyForm';

const EXIT_FIELD_NAMES = [...EXIT_LIMIT_NAMES, 'exitGroups'] as const;
const LIMIT_LABELS: Record<ExitLimitName, string> = {
  takeProfitPct: EXIT_REASON_NAMES.tp,
  stopLossPct: EXIT_REASON_NAMES.sl,
  trailingPct: EXIT_REASON_NAMES.trailing,
  maxBars: EXIT_REASON_NAMES.time,
};
const EXITS_EXPLANATION = [
  'Take-profit and stop-loss are measured from the entry price. A trailing stop is measured from the best price since the entry.',
  'An exit signal or the time limit is decided at a close, and fills at the next open. A bar is a candle of the shortest timeframe in your conditions.',
  'If one bar reaches several exits, the order is stop-loss, trailing stop, take-profit, signal, time limit.',
].join('\n\n');

function describeTimeLimit(content: StrategyContent): string {
  const timeframe = getRulesTimeframe(content);
  const barCount = content.exits.maxBars ?? 1;
  return `${formatCount(barCount, 'bar')} = ${formatBarDuration(barCount, timeframe)}`;
}

function getLimitHint(name: ExitLimitName, content: StrategyContent): string {
  const hints: Record<ExitLimitName, string> = {
    takeProfitPct: 'Gain from entry',
    stopLossPct: 'Loss from entry',
    trailingPct: 'From the best price',
    maxBars: describeTimeLimit(content),
  };
  return hints[name];
}

export function ExitsSection({ editor }: { editor: EditorState }) {
  const { form, values, submissionAttempts } = editor;
  const content = toContent(values);
  const errors = useStore(form.store, (state) => state.errorMap.onChange);
  const defaultCondition: Condition = {
    ...DEFAULT_CONDITION,
    timeframe: getRulesTimeframe(content),
    operand: { value: 70 },
  };
  return (
    <FormSection
      title="Exit when"
      summary={summarizeExits(content.exits)}
      isInitiallyOpen={values.entryGroups.length === 0}
      hasError={submissionAttempts > 0 && EXIT_FIELD_NAMES.some((name) => errors?.[name])}
    >
      <Row justify="space-between" gap="lg">
        <Text variant="caption" color="textSecondary">
          The first one reached ends the trade.
        </Text>
        <ExplanationButton title="Exits">{EXITS_EXPLANATION}</ExplanationButton>
      </Row>
      <View style={styles.limits}>
        {EXIT_LIMIT_NAMES.map((name) => (
          <View key={name} style={styles.limit}>
            <form.Field name={name}>
              {(field) => (
                <TextField
                  label={LIMIT_LABELS[name]}
                  isNumeric
                  keyboardType={name === 'maxBars' ? 'number-pad' : 'decimal-pad'}
                  enterKeyHint="done"
                  placeholder="Off"
                  value={field.state.value}
                  error={getVisibleError(field)}
                  hint={getLimitHint(name, content)}
                  onChangeText={field.handleChange}
                  onBlur={field.handleBlur}
                  trailing={
                    <Text variant="dataSmall" color="textTertiary" style={styles.unit}>
                      {name === 'maxBars' ? 'bars' : '%'}
                    </Text>
                  }
                />
              )}
            </form.Field>
          </View>
        ))}
      </View>
      <SectionLabel>{EXIT_REASON_NAMES.signal}</SectionLabel>
      <form.Field name="exitGroups">
        {(field) => (
          <ConditionGroupsField
            label="Exit conditions"
            symbol={values.symbol}
            groups={field.state.value}
            defaultCondition={defaultCondition}
            error={getVisibleError(field)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  limits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.lg,
    marginVertical: spacing.xs,
  },
  limit: { flexGrow: 1, flexBasis: '45%' },
  unit: { alignSelf: 'flex-end', marginRight: spacing.md },
});
