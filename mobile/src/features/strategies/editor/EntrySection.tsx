import { Text } from '@/components';
import { summarizeGroups } from '@/features/rules';

import { ConditionGroupsField } from './ConditionGroupsField';
import { DEFAULT_CONDITION } from './conditionValues';
import { FormSection } from './FormSection';
import { getVisibleError, type EditorState } from './useStrategyForm';

export function EntrySection({ editor: { form, values } }: { editor: EditorState }) {
  return (
    <form.Field name="entryGroups">
      {(field) => (
        <FormSection
          title="Enter when"
          summary={summarizeGroups(values.entryGroups)}
          isInitiallyOpen
          hasError={!!getVisibleError(field)}
        >
          {values.entryGroups.length === 0 && (
            <Text variant="caption" color="textSecondary">
              A condition compares an indicator with a number or another indicator. The strategy
              enters when all of its conditions hold at a candle’s close.
            </Text>
          )}
          <ConditionGroupsField
            label="Entry conditions"
            symbol={values.symbol}
            groups={field.state.value}
            defaultCondition={DEFAULT_CONDITION}
            error={getVisibleError(field)}
            onChange={field.handleChange}
          />
        </FormSection>
      )}
    </form.Field>
  );
}
