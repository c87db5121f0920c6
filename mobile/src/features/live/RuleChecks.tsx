import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroupCheck, LiveView, StrategyResponse } from '@/api/generated/types.gen';
import { Card, Divider, Icon, Row, SectionLabel, Tag, Text } from '@/components';
import { ConditionRow, describeFilter, summarizeExits } from '@/features/rules';
import { spacing } from '@/theme';

import { describeConditionValues, describeFilterValue } from './liveText';

interface RuleChecksProps {
  strategy: StrategyResponse;
  view: LiveView;
}

/** Each condition and filter with its value at the last close, and whether it holds. */
export function RuleChecks({ strategy, view }: RuleChecksProps) {
  const { entryGroups, exitGroups, filters } = view;
  return (
    <>
      <Card aria-label="Entry">
        <SectionLabel trailing={<SummaryTag holds={entryGroups.some(({ holds }) => holds)} />}>
          Entry at the last close
        </SectionLabel>
        <GroupChecks groups={entryGroups} />
      </Card>
      {filters.length > 0 && <FilterChecks strategy={strategy} view={view} />}
      <Card aria-label="Exits">
        <SectionLabel>Exits</SectionLabel>
        <Text variant="data">{summarizeExits(strategy.exits)}</Text>
        <GroupChecks groups={exitGroups} />
      </Card>
    </>
  );
}

function FilterChecks({ strategy, view: { filters } }: RuleChecksProps) {
  return (
    <Card aria-label="Market filters">
      <SectionLabel trailing={<SummaryTag holds={filters.every(({ holds }) => holds)} />}>
        Market filters
      </SectionLabel>
      {filters.map((check) => (
        <Row key={check.kind} style={styles.filter}>
          <View style={styles.filterText}>
            <Text>{describeFilter(check.kind, strategy.filters, strategy.direction)}</Text>
            <Text variant="dataSmall" color="textTertiary">
              {describeFilterValue(check, strategy)}
            </Text>
          </View>
          <CheckMark holds={check.holds} />
        </Row>
      ))}
    </Card>
  );
}

function GroupChecks({ groups }: { groups: GroupCheck[] }) {
  return groups.map((group, groupIndex) => (
    <Fragment key={groupIndex}>
      {groupIndex > 0 && <Divider label="OR" />}
      {group.conditions.map((check, index) => (
        <ConditionRow
          key={index}
          condition={check.condition}
          detail={describeConditionValues(check)}
          trailing={<CheckMark holds={check.holds} />}
        />
      ))}
    </Fragment>
  ));
}

function SummaryTag({ holds }: { holds: boolean }) {
  return <Tag label={holds ? 'MET' : 'NOT MET'} tone={holds ? 'positive' : 'neutral'} />;
}

function CheckMark({ holds }: { holds: boolean }) {
  return (
    <View accessible role="img" aria-label={holds ? 'Met' : 'Not met'}>
      <Icon icon={holds ? CircleCheck : CircleDashed} color={holds ? 'positive' : 'textTertiary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingRight: spacing.md },
  filterText: { flex: 1, gap: 2 },
});
