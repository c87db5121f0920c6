import GitBranch from 'lucide-react-native/icons/git-branch';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Condition, ConditionGroup } from '@/api/generated/types.gen';
import { Button, Divider, Field, IconButton, Text } from '@/components';
import { useAllowedTimeframes } from '@/features/market/timeframes';
import { ConditionRow, describeCondition } from '@/features/rules';
import { spacing } from '@/theme';

import {
  MAX_CONDITIONS_PER_GROUP,
  MAX_GROUP_COUNT,
  removeCondition,
  setCondition,
  type ConditionPath,
} from './conditionGroups';
import { ConditionSheet } from './ConditionSheet';

interface ConditionGroupsFieldProps {
  label: string;
  symbol: string;
  groups: ConditionGroup[];
  /** What the sheet starts from when a condition is added. */
  defaultCondition: Condition;
  error?: string;
  onChange: (groups: ConditionGroup[]) => void;
}

const EMPTY_GROUPS: ConditionGroup[] = [{ conditions: [] }];

export function ConditionGroupsField(props: ConditionGroupsFieldProps) {
  const { label, symbol, groups, defaultCondition, error, onChange } = props;
  const allowedTimeframes = useAllowedTimeframes();
  const [editedPath, setEditedPath] = useState<ConditionPath | null>(null);
  const canAddGroup = groups.length > 0 && groups.length < MAX_GROUP_COUNT;

  function openSheet(groupIndex: number, conditionIndex: number): void {
    setEditedPath({ groupIndex, conditionIndex });
  }

  function renderCondition(condition: Condition, path: ConditionPath) {
    const isAllowed = allowedTimeframes.includes(condition.timeframe);
    return (
      <Fragment key={path.conditionIndex}>
        {path.conditionIndex > 0 && (
          <Text variant="label" style={styles.conjunction}>
            And
          </Text>
        )}
        <ConditionRow
          condition={condition}
          error={isAllowed ? undefined : `${condition.timeframe} needs Platinum. Tap to change it.`}
          onPress={() => openSheet(path.groupIndex, path.conditionIndex)}
          trailing={
            <IconButton
              icon={X}
              label={`Remove ${describeCondition(condition)}`}
              variant="plain"
              size={16}
              onPress={() => onChange(removeCondition(groups, path))}
            />
          }
        />
      </Fragment>
    );
  }

  function renderGroup({ conditions }: ConditionGroup, groupIndex: number) {
    return (
      <View key={groupIndex} style={styles.group}>
        {groupIndex > 0 && <Divider label="Or" />}
        {conditions.map((condition, conditionIndex) =>
          renderCondition(condition, { groupIndex, conditionIndex }),
        )}
        <View style={styles.actions}>
          {conditions.length < MAX_CONDITIONS_PER_GROUP && (
            <Button
              label="Add condition"
              variant="link"
              icon={Plus}
              onPress={() => openSheet(groupIndex, conditions.length)}
            />
          )}
          {canAddGroup && groupIndex === groups.length - 1 && (
            <Button
              label="Add alternative"
              variant="link"
              icon={GitBranch}
              onPress={() => openSheet(groups.length, 0)}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <View role="group" aria-label={label}>
      <Field label={label} isLabelHidden error={error}>
        {(groups.length > 0 ? groups : EMPTY_GROUPS).map(renderGroup)}
      </Field>
      {editedPath && (
        <ConditionSheet
          symbol={symbol}
          condition={
            groups[editedPath.groupIndex]?.conditions[editedPath.conditionIndex] ?? defaultCondition
          }
          onDone={(condition) => {
            onChange(setCondition(groups, editedPath, condition));
            setEditedPath(null);
          }}
          onClose={() => setEditedPath(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  conjunction: { marginLeft: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
