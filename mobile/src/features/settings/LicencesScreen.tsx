import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChartAttribution } from '@/chart/ChartAttribution';
import {
  Card,
  Divider,
  ListRow,
  Screen,
  SectionLabel,
  Sheet,
  StackHeader,
  Text,
} from '@/components';
import { spacing } from '@/theme';

import packageLicences from './generated/licences.json';

type PackageLicence = (typeof packageLicences)[number];

export function LicencesScreen() {
  const [selected, setSelected] = useState<PackageLicence | null>(null);
  return (
    <Screen header={<StackHeader title="Licences" />} scroll={false}>
      <FlatList
        data={packageLicences}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            // A few packages name their licence and publish no file with its text.
            onPress={item.text ? () => setSelected(item) : undefined}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={ListHeader}
        contentContainerStyle={styles.content}
      />
      {selected && (
        <Sheet isOpen onClose={() => setSelected(null)} title={selected.name}>
          <Text color="textSecondary">{selected.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

function ListHeader() {
  return (
    <View style={styles.header}>
      <SectionLabel>Charts</SectionLabel>
      <Card style={styles.attribution}>
        <ChartAttribution />
      </Card>
      <SectionLabel>Open-source software</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { gap: spacing.md },
  attribution: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
