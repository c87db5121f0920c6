import { StyleSheet, View } from 'react-native';

import { Row, Skeleton, SkeletonGroup } from '@/components';
import { radii } from '@/theme';

export function ResultSkeleton({ label }: { label: string }) {
  return (
    <SkeletonGroup label={label}>
      <Skeleton height={210} radius={radii.lg} />
      <Row>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.tile}>
            <Skeleton height={64} radius={radii.md} />
          </View>
        ))}
      </Row>
      <Skeleton height={110} radius={radii.lg} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
