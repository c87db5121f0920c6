import { useForm, useStore } from '@tanstack/react-form';
import Diff from 'lucide-react-native/icons/diff';
import { StyleSheet, View } from 'react-native';

import type { Condition, Indicator } from '@/api/generated/types.gen';
import {
  Button,
  Field,
  IconButton,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
} from '@/components';
import { useCoin } from '@/features/market/queries';
import { TimeframeSwitch } from '@/features/market/TimeframeSwitch';
import { INDICATOR_IDS, INDICATORS, listComparableIndicators } from '@/features/rules';

import { ComparatorField } from './ComparatorField';
import {
  getValueWarning,
  suggestOperand,
  toCondition,
  toConditionValues,
  toggleSign,
  zConditionValues,
} from './conditionValues';
import { IndicatorSelect } from './IndicatorSelect';
import { getVisibleError } from './useStrategyForm';

const OPERAND_KIND_OPTIONS = [
  { value: 'value', label: 'Value' },
  { value: 'indicator', label: 'Indicator' },
] as const;

interface ConditionSheetProps {
  symbol: string;
  condition: Condition;
  onDone: (condition: Condition) => void;
  onClose: () => void;
}

export function ConditionSheet({ symbol, condition, onDone, onClose }: ConditionSheetProps) {
  // The form is outside the sheet, whose content unmounts while the 30m lock shows the Paywall.
  const form = useForm({
    defaultValues: toConditionValues(condition),
    validators: { onChange: zConditionValues },
    onSubmit: ({ value }) => onDone(toCondition(value)),
  });
  // Subscribes to the whole state, because `getVisibleError` reads more than the values.
  const { values } = useStore(form.store, (state) => state);
  const { indicator, timeframe, operandKind } = values;
  const snapshot = useCoin(symbol).data?.snapshots.find((item) => item.timeframe === timeframe);
  const comparableIndicators = listComparableIndicators(indicator);
  const canBeNegative = INDICATORS[indicator].unit === 'macd';

  function selectIndicator(nextIndicator: Indicator): void {
    if (nextIndicator === indicator) return;
    const operand = suggestOperand(nextIndicator);
    form.setFieldValue('indicator', nextIndicator);
    form.setFieldValue('operandKind', operand.operandKind);
    form.setFieldValue('operandIndicator', operand.operandIndicator);
    form.setFieldValue('valueText', operand.valueText);
  }

  return (
    <Sheet
      isOpen
      title="Condition"
      onClose={onClose}
      footer={<Button label="Done" grow onPress={form.handleSubmit} />}
    >
      <IndicatorSelect
        label="Indicator"
        indicators={INDICATOR_IDS}
        value={indicator}
        snapshot={snapshot}
        onChange={selectIndicator}
      />
      <Field label="Timeframe">
        <TimeframeSwitch
          value={timeframe}
          onChange={(value) => form.setFieldValue('timeframe', value)}
        />
      </Field>
      <ComparatorField
        value={values.comparator}
        onChange={(value) => form.setFieldValue('comparator', value)}
      />
      <Field label="Compare with">
        <Row wrap align="flex-start">
          {comparableIndicators.length > 0 && (
            <SegmentedControl
              label="Compare with"
              compact
              options={OPERAND_KIND_OPTIONS}
              value={operandKind}
              onChange={(value) => form.setFieldValue('operandKind', value)}
            />
          )}
          <View style={operandKind === 'value' ? styles.value : styles.indicator}>
            <form.Field name="valueText">
              {(field) =>
                operandKind === 'indicator' ? (
                  <IndicatorSelect
                    label="Second indicator"
                    isLabelHidden
                    indicators={comparableIndicators}
                    value={values.operandIndicator}
                    snapshot={snapshot}
                    onChange={(value) => form.setFieldValue('operandIndicator', value)}
                  />
                ) : (
                  <TextField
                    label="Value"
                    isLabelHidden
                    isNumeric
                    selectTextOnFocus
                    placeholder="Number"
                    enterKeyHint="done"
                    value={field.state.value}
                    error={getVisibleError(field)}
                    hint={getValueWarning(indicator, field.state.value)}
                    onChangeText={field.handleChange}
                    onSubmitEditing={() => form.handleSubmit()}
                    trailing={
                      // The iOS decimal keypad has no minus key.
                      canBeNegative && (
                        <IconButton
                          icon={Diff}
                          label="Switch between plus and minus"
                          variant="plain"
                          onPress={() => field.handleChange(toggleSign)}
                        />
                      )
                    }
                  />
                )
              }
            </form.Field>
          </View>
        </Row>
      </Field>
      <Text variant="caption" color="textTertiary">
        {INDICATORS[indicator].lesson}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexBasis: 136 },
  indicator: { flexGrow: 1, flexBasis: 240 },
});
