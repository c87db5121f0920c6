import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider, ListRow, Text } from '@/components';
import type { StrategyTemplate } from '@/navigation/routes';

import { EXAMPLES } from './examples';

export function ExampleList({ onSelect }: { onSelect: (template: StrategyTemplate) => void }) {
  return (
    <>
      <Text variant="caption" color="textSecondary">
        Examples show how rules are built. They are not advice, and any of them can lose money.
      </Text>
      <View>
        {EXAMPLES.map(({ summary, template }) => (
          <Fragment key={template.name}>
            <Divider />
            <ListRow title={template.name} subtitle={summary} onPress={() => onSelect(template)} />
          </Fragment>
        ))}
      </View>
    </>
  );
}
