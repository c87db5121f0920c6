import { StyleSheet } from 'react-native';

import { ChartAttribution } from '@/chart/ChartAttribution';
import { Card, ListCard, ListRow, Screen, SectionLabel, StackHeader } from '@/components';
import { spacing } from '@/theme';

const SOFTWARE_BY_LICENCE = {
  MIT: 'React, React Native, Expo, React Navigation, TanStack Query and Form, Zustand, Zod, axios, date-fns, jwt-decode, uuid, FlashList, Bottom Sheet, Reanimated, Gesture Handler, Keyboard Controller and the React Native community modules',
  'Apache 2.0': 'Lightweight Charts, Fuse.js',
  ISC: 'Lucide icons',
  'SIL Open Font License 1.1': 'Inter, JetBrains Mono',
};

export function LicencesScreen() {
  return (
    <Screen header={<StackHeader title="Licences" />}>
      <SectionLabel>Charts</SectionLabel>
      <Card style={styles.attribution}>
        <ChartAttribution />
      </Card>
      <SectionLabel>Open-source software</SectionLabel>
      <ListCard>
        {Object.entries(SOFTWARE_BY_LICENCE).map(([licence, software]) => (
          <ListRow key={licence} title={licence} subtitle={software} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
