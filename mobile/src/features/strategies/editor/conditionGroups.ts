import type { Condition, ConditionGroup } from '@/api/generated/types.gen';

export const MAX_GROUP_COUNT = 5;
export const MAX_CONDITIONS_PER_GROUP = 5;

export interface ConditionPath {
  groupIndex: number;
  conditionIndex: number;
}

function spliceGroup(
  groups: ConditionGroup[],
  { groupIndex, conditionIndex }: ConditionPath,
  replacements: Condition[],
): ConditionGroup[] {
  const conditions = [...(groups[groupIndex]?.conditions ?? [])];
  conditions.splice(conditionIndex, 1, ...replacements);
  const nextGroups = [...groups];
  nextGroups[groupIndex] = { conditions };
  return nextGroups.filter((group) => group.conditions.length > 0);
}

/** Replaces the condition at `path`. An index one past the end appends a condition or a group. */
export function setCondition(
  groups: ConditionGroup[],
  path: ConditionPath,
  condition: Condition,
): ConditionGroup[] {
  return spliceGroup(groups, path, [condition]);
}

/** Also removes the group if that leaves it empty. */
export function removeCondition(groups: ConditionGroup[], path: ConditionPath): ConditionGroup[] {
  return spliceGroup(groups, path, []);
}
