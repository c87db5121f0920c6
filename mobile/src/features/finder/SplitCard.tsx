import { View } from 'react-native';

import type { FinderSummary } from '@/api/generated/types.gen';
import { Card, Row, Text } from '@/components';
import { SampleDataTag } from '@/features/market/SampleDataTag';
import { formatDate, formatInteger } from '@/formatting';
import { createThemedStyles, radii } from '@/theme';

import { summarizeSearch, type Search } from './describeSearch';

export function SplitCard({ search, summary }: { search: Search; summary: FinderSummary }) {
  const styles = useStyles();
  return (
    <Card>
      <Row justify="space-between" align="flex-start" wrap>
        <View>
          <Text role="heading" variant="dataStrong">
            {summarizeSearch(search)}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatInteger(summary.testedCount)} rules tested
          </Text>
        </View>
        <SampleDataTag />
      </Row>
      <View aria-hidden style={styles.bar}>
        <View style={styles.training} />
        <View style={styles.validation} />
      </View>
      <Row justify="space-between" align="flex-start">
        <Text variant="caption" color="textTertiary">
          {`Training · first 70%\nfrom ${formatDate(summary.startTime)}`}
        </Text>
        <Text variant="caption" color="selection" align="right">
          {`Unseen · last 30%\nfrom ${formatDate(summary.splitTime)}`}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.full, overflow: 'hidden' },
  training: { flex: 7, backgroundColor: colors.outline },
  validation: { flex: 3, backgroundColor: colors.selection },
}));
